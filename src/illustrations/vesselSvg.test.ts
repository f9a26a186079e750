import type { SeamFinish } from '@/domain/progress';
import { PIECE_KINDS } from '@/domain/schema';

import { SEAM_COLORS } from './materialColors';
import { createVesselSvg } from './vesselSvg';

const FINISHES = Object.keys(SEAM_COLORS) as SeamFinish[];

function listMatches(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

function listSeamColors(svg: string) {
  const [gradient] = listMatches(svg, /SeamGradient\w*"(.*?)<\/linearGradient>/gs);
  return listMatches(gradient, /stop-color="(#\w+)"/g);
}

function listSeamWidths(svg: string) {
  return listMatches(svg, /stroke="url\(#\w+SeamGradient[^>]*stroke-width="([\d.]+)/g).map(Number);
}

describe.each(PIECE_KINDS)('the %s drawing', (kind) => {
  it.each(FINISHES)('has its seam in the colours of %s only', (finish) => {
    const { base, highlight } = SEAM_COLORS[finish];
    const seamColors = listSeamColors(createVesselSvg(kind, finish, 'a'));
    expect(new Set(seamColors)).toEqual(new Set([base, highlight]));
  });

  it('draws a crack thinner than a finished seam', () => {
    const [crackWidth] = listSeamWidths(createVesselSvg(kind, 'crack', 'a'));
    const [goldWidth] = listSeamWidths(createVesselSvg(kind, 'gold', 'a'));
    expect(crackWidth).toBeLessThan(goldWidth);
  });

  it('defines every id that it references', () => {
    const svg = createVesselSvg(kind, 'silver', 'a');
    const referencedIds = listMatches(svg, /url\(#(\w+)\)/g);
    expect(new Set(referencedIds)).toEqual(new Set(listMatches(svg, / id="(\w+)"/g)));
  });

  it('shares no id with a drawing of another suffix', () => {
    const svgs = ['a', 'b'].map((suffix) => createVesselSvg(kind, 'gold', suffix));
    const ids = listMatches(svgs.join(''), / id="(\w+)"/g);
    expect(ids).toEqual([...new Set(ids)]);
  });
});
