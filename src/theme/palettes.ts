export const TONES = ['neutral', 'gold', 'success', 'warning', 'error', 'info'] as const;

/** A tone is a text colour of the same name together with its `<tone>Tint` background. */
export type Tone = (typeof TONES)[number];

export type TextColor = 'text' | 'secondary' | 'muted' | 'onPrimary' | 'onViewer' | Tone;

export type Palette = Record<
  | TextColor
  | `${Tone}Tint`
  | 'background'
  | 'clearBackground'
  | 'card'
  | 'inset'
  | 'raised'
  | 'border'
  | 'borderStrong'
  | 'track'
  | 'primaryStart'
  | 'primaryEnd'
  | 'curing'
  | 'thumb'
  | 'tabBar'
  | 'tabBarOverBlur'
  | 'scrim'
  | 'shadow'
  | 'viewer',
  string
>;

export type ColorScheme = 'light' | 'dark';

const SHARED_COLORS = {
  primaryStart: '#D9BE7E',
  primaryEnd: '#C9A54E',
  onPrimary: '#17140A',
  curing: '#A98BD3',
  thumb: '#FFFFFF',
  viewer: '#000000',
  onViewer: '#F4F3EF',
};

export const PALETTES: Record<ColorScheme, Palette> = {
  light: {
    ...SHARED_COLORS,
    background: '#F7F5F0',
    clearBackground: '#F7F5F000',
    card: '#FFFFFF',
    inset: '#F0EDE6',
    raised: '#FFFFFF',
    text: '#1A1915',
    secondary: '#565349',
    muted: '#6A685F',
    neutral: '#565349',
    neutralTint: '#F0EDE6',
    gold: '#7E5E22',
    goldTint: '#F4EDDF',
    success: '#2A734A',
    successTint: '#E5EFE9',
    warning: '#895D12',
    warningTint: '#F6ECDB',
    error: '#B23A2E',
    errorTint: '#F8E9E7',
    info: '#38699E',
    infoTint: '#E7EEF5',
    border: 'rgba(20,18,12,0.09)',
    borderStrong: 'rgba(20,18,12,0.16)',
    track: '#D5D2CA',
    tabBar: '#FFFFFF',
    tabBarOverBlur: 'rgba(255,255,255,0.72)',
    scrim: 'rgba(20,18,12,0.42)',
    shadow: 'rgba(20,18,12,0.14)',
  },
  dark: {
    ...SHARED_COLORS,
    background: '#0B0B0C',
    clearBackground: '#0B0B0C00',
    card: '#161619',
    inset: '#1E1E22',
    raised: '#34343A',
    text: '#F4F3EF',
    secondary: '#B7B6B0',
    muted: '#96958D',
    neutral: '#B7B6B0',
    neutralTint: '#26262B',
    gold: '#D9BE7E',
    goldTint: '#302B20',
    success: '#5FB07E',
    successTint: '#1F2A25',
    warning: '#E0A83C',
    warningTint: '#30291D',
    error: '#E5695B',
    errorTint: '#2E1F20',
    info: '#6F9BD1',
    infoTint: '#212731',
    border: 'rgba(255,255,255,0.075)',
    borderStrong: 'rgba(255,255,255,0.14)',
    track: '#3B3B40',
    tabBar: '#1E1E22',
    tabBarOverBlur: 'rgba(30,30,34,0.72)',
    scrim: 'rgba(0,0,0,0.62)',
    shadow: 'rgba(0,0,0,0.45)',
  },
};
