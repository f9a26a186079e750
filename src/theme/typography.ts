import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import type { TextStyle } from 'react-native';

/** One family per weight, because Android cannot select a runtime-loaded font by `fontWeight`. */
export const FONT_FILES = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
};

function createTextStyle(
  fontFamily: keyof typeof FONT_FILES,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): TextStyle {
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

function addTabularFigures(style: TextStyle): TextStyle {
  return { ...style, fontVariant: ['tabular-nums'] };
}

export const typography = {
  amount: addTabularFigures(createTextStyle('Inter_800ExtraBold', 36, 42, -1)),
  amountMedium: addTabularFigures(createTextStyle('Inter_800ExtraBold', 28, 34, -0.7)),
  amountSmall: addTabularFigures(createTextStyle('Inter_700Bold', 20, 26, -0.4)),
  figure: addTabularFigures(createTextStyle('Inter_700Bold', 16, 22, -0.2)),
  tabTitle: createTextStyle('Inter_800ExtraBold', 30, 36, -0.8),
  heroTitle: createTextStyle('Inter_800ExtraBold', 25, 31, -0.6),
  screenTitle: createTextStyle('Inter_700Bold', 20, 26, -0.4),
  rowTitle: createTextStyle('Inter_600SemiBold', 16, 22, -0.2),
  button: createTextStyle('Inter_600SemiBold', 15, 20, -0.1),
  body: createTextStyle('Inter_400Regular', 15, 21, -0.1),
  label: createTextStyle('Inter_600SemiBold', 13, 18),
  secondary: createTextStyle('Inter_400Regular', 13, 18),
  badge: createTextStyle('Inter_600SemiBold', 12, 16),
  caption: createTextStyle('Inter_400Regular', 12, 16),
  section: { ...createTextStyle('Inter_700Bold', 12, 16, 0.7), textTransform: 'uppercase' },
  // No line height: it misplaces the text of a single-line TextInput on iOS.
  input: { fontFamily: 'Inter_400Regular', fontSize: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** For a header, which does not scroll: at full scale a long name would fill a small screen. */
export const HEADER_FONT_SCALE = 1.3;

/** The width of a digit as a fraction of the font size. */
const DIGIT_WIDTH_RATIO = 0.62;

function getFontSize(variant: TextVariant): number {
  return typography[variant].fontSize ?? 0;
}

/** Text follows the system size up to 200%. Larger sizes scale less, and stay above body text. */
export function getMaximumFontScale(variant: TextVariant): number {
  const fontSize = getFontSize(variant);
  if (fontSize > 20) return 1.3;
  return fontSize === 20 ? 1.6 : 2;
}

/** A number cannot wrap, so a long one scales only as far as it fits in `availableWidth`. */
export function getNumberFontScale(
  variant: TextVariant,
  text: string,
  availableWidth: number,
): number {
  const textWidth = text.length * getFontSize(variant) * DIGIT_WIDTH_RATIO;
  return Math.max(1, Math.min(getMaximumFontScale(variant), availableWidth / textWidth));
}
