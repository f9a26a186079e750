import { PALETTES, TONES, type Palette } from './palettes';

type TokenPair = [foreground: keyof Palette, background: keyof Palette];

/** WCAG 2 relative luminance of an opaque `#RRGGBB` colour. */
function calculateLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = Number(`0x${color.slice(index, index + 2)}`) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(foreground: string, background: string) {
  const luminances = [foreground, background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(foregrounds: (keyof Palette)[], backgrounds: (keyof Palette)[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background): TokenPair => [foreground, background]),
  );
}

const TOKEN_PAIRS = [
  ...listPairs(['text', 'secondary', 'muted', ...TONES], ['background', 'card', 'inset']),
  ...listPairs(['text', 'secondary'], ['raised', ...TONES.map((tone) => `${tone}Tint` as const)]),
  ...TONES.flatMap((tone) => listPairs([tone], [`${tone}Tint`])),
  ...listPairs(['onPrimary'], ['primaryStart', 'primaryEnd']),
  ...listPairs(['onViewer'], ['viewer']),
];

it('measures the WCAG reference grey #767676 on white as 4.54', () => {
  expect(calculateContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54, 2);
});

describe.each(Object.entries(PALETTES))('the %s palette', (_scheme, palette) => {
  it.each(TOKEN_PAIRS)('reaches 4.5:1 for %s on %s', (foreground, background) => {
    const ratio = calculateContrastRatio(palette[foreground], palette[background]);
    expect(ratio).toBeGreaterThanOrEqual(4.5);
  });
});
