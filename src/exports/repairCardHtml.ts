import escapeHtml from 'escape-html';

import type { CardFact, CardStep, RepairCard } from './repairCard';
import type { CardFigure } from './repairCardFigures';
import { calculateCardLayout } from './repairCardLayout';
import { REPAIR_CARD_STYLES } from './repairCardStyles';

/** The crack that joins one step to the next. It stretches to the height of the step. */
const SEAM_SVG =
  '<svg viewBox="0 0 10 100" preserveAspectRatio="none"><path d="M5 0 3 14 7 27 4 45 8 58 3 76 6 88 5 100" vector-effect="non-scaling-stroke"/></svg>';

function renderFigure({ kind, uri, caption }: CardFigure): string {
  return `<figure><img class="${kind}" src="${escapeHtml(uri)}" alt="">
<figcaption>${escapeHtml(caption)}</figcaption></figure>`;
}

function renderFacts(className: string, facts: CardFact[]): string {
  if (facts.length === 0) return '';
  const items = facts.map(
    ({ label, value }) => `<div><dt>${escapeHtml(label)}</dt><dd>${escapeHtml(value)}</dd></div>`,
  );
  return `<dl class="${className}">${items.join('')}</dl>`;
}

function renderStep({ name, status, isDone, notes }: CardStep, lineLimit: number | null): string {
  return `<li class="${isDone ? 'done' : 'open'}">${SEAM_SVG}
<div class="heading"><h2>${escapeHtml(name)}</h2><p class="date">${escapeHtml(status)}</p></div>
<p class="notes" dir="auto" style="-webkit-line-clamp: ${lineLimit ?? 'none'}">${escapeHtml(notes)}</p></li>`;
}

export function renderRepairCardHtml(card: RepairCard, figures: CardFigure[]): string {
  const { titleFontSize, figureHeight, notesFontSize, lineLimits } = calculateCardLayout(card);
  const steps = card.steps.map((step, index) => renderStep(step, lineLimits[index] ?? null));
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(card.title)}</title>
<style>${REPAIR_CARD_STYLES}</style>
</head>
<body>
<main style="--figure-height: ${figureHeight}cqw; --notes-font-size: ${notesFontSize}cqw">
<header>
<p class="eyebrow">Kintsugi repair record</p>
<h1 dir="auto" style="font-size: ${titleFontSize}cqw">${escapeHtml(card.title)}</h1>
<p class="subtitle">${escapeHtml(card.subtitle)}</p>
</header>
<div class="figures">${figures.map(renderFigure).join('')}</div>
${renderFacts('facts', card.facts)}
<ol>${steps.join('\n')}</ol>
${renderFacts('costs', card.costs)}
</main>
</body>
</html>`;
}
