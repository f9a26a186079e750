/** Fits a card onto one page. Every length is a percentage of the page's width (CSS `cqw`). */
import type { RepairCard } from './repairCard';

export const NOTES_WIDTH = 65;
export const NOTES_LINE_HEIGHT = 1.45;

/** The height that the figures and the notes share under a one-line title, without costs. */
const FLEXIBLE_HEIGHT = 85;
const COSTS_HEIGHT = 8;
const HEADER_WIDTH = 82;
const SUBTITLE_FONT_SIZE = 1.8;
const MINIMUM_FIGURE_HEIGHT = 19;
const MAXIMUM_FIGURE_HEIGHT = 40;
/** A step's name and date take this height, however short its notes are. */
const MINIMUM_STEP_HEIGHT = 4.4;
/** Largest first: about 10.5, 9 and 7.5 pt on A4. */
const NOTES_FONT_SIZES = [1.75, 1.5, 1.25];

export interface CardLayout {
  titleFontSize: number;
  figureHeight: number;
  notesFontSize: number;
  /** For each step. CSS clamps the notes to it, so a wrong estimate cannot add a page. */
  lineLimits: number[];
  areNotesShortened: boolean;
}

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Overestimates, because the phone's fonts are unknown and words wrap early. */
function estimateLineCount(text: string, fontSize: number, lineWidth: number): number {
  const lineCounts = text.split('\n').map((paragraph) => {
    const narrowCount = paragraph.match(/[ -@[-~]/g)?.length ?? 0;
    const wideCount = paragraph.match(/[^ -\u1fff]/g)?.length ?? 0;
    const mediumCount = paragraph.length - narrowCount - wideCount;
    const width = (narrowCount * 0.53 + mediumCount * 0.75 + wideCount * 1.04) * fontSize;
    return Math.max(1, Math.ceil(width / lineWidth));
  });
  return sum(lineCounts);
}

function measureNotesHeight(lineCounts: number[], fontSize: number): number {
  return sum(
    lineCounts.map((count) => Math.max(MINIMUM_STEP_HEIGHT, count * fontSize * NOTES_LINE_HEIGHT)),
  );
}

/** Shortens the longest notes first, so that short ones stay whole. */
function limitLineCounts(lineCounts: number[], fontSize: number, height: number): number[] {
  for (let limit = Math.max(...lineCounts); limit > 1; limit -= 1) {
    const limitedCounts = lineCounts.map((count) => Math.min(count, limit));
    if (measureNotesHeight(limitedCounts, fontSize) <= height) return limitedCounts;
  }
  return lineCounts.map(() => 1);
}

/** Longer notes first shrink the figures, then their own font, and only then are shortened. */
export function calculateCardLayout({ title, subtitle, steps, costs }: RepairCard): CardLayout {
  const titleFontSize = estimateLineCount(title, 5.4, HEADER_WIDTH) === 1 ? 5.4 : 3.2;
  const extraTitleHeight =
    1.2 * (estimateLineCount(title, titleFontSize, HEADER_WIDTH) * titleFontSize - 5.4);
  const extraSubtitleHeight =
    1.4 * SUBTITLE_FONT_SIZE * (estimateLineCount(subtitle, SUBTITLE_FONT_SIZE, HEADER_WIDTH) - 1);
  const sharedHeight =
    FLEXIBLE_HEIGHT -
    extraTitleHeight -
    extraSubtitleHeight -
    (costs.length > 0 ? COSTS_HEIGHT : 0);

  const layouts = NOTES_FONT_SIZES.map((notesFontSize): CardLayout => {
    const lineCounts = steps.map(({ notes }) =>
      estimateLineCount(notes, notesFontSize, NOTES_WIDTH),
    );
    const lineLimits = limitLineCounts(
      lineCounts,
      notesFontSize,
      sharedHeight - MINIMUM_FIGURE_HEIGHT,
    );
    const remainingHeight = sharedHeight - measureNotesHeight(lineLimits, notesFontSize);
    return {
      titleFontSize,
      figureHeight: Math.min(MAXIMUM_FIGURE_HEIGHT, remainingHeight),
      notesFontSize,
      lineLimits,
      areNotesShortened: sum(lineLimits) < sum(lineCounts),
    };
  });
  return layouts.reduce((chosen, smaller) => (chosen.areNotesShortened ? smaller : chosen));
}
