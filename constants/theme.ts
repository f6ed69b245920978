import type { TextStyle } from 'react-native';

const sharedColors = {
  accent: '#A7E203',
  onAccent: '#054535',
  surfaceEmphasis: '#064E3B',
  surfaceOnEmphasis: '#296756',
  onEmphasis: '#FFFFFF',
  onEmphasisSecondary: '#CFE8DD',
  markerBlue: '#2563EB',
  markerGreen: '#16A34A',
  markerAmber: '#EA8A00',
  videoBackground: '#000000',
  transparent: 'transparent',
};

const lightColors = {
  ...sharedColors,
  background: '#FFFFFF',
  surface: '#F3F7F5',
  surfaceSelected: '#EFFAD1',
  textPrimary: '#00201C',
  textHeading: '#064E3B',
  textSecondary: '#4F5559',
  textPlaceholder: '#64756C',
  border: '#DDE3E0',
  inputBorder: '#687076',
  link: '#064E3B',
  onLink: '#FFFFFF',
  success: '#155F31',
  successSurface: '#DCFCE7',
  info: '#1E3A8A',
  infoSurface: '#DBEAFE',
  warning: '#7D4403',
  warningSurface: '#FFF4E6',
  danger: '#B30F0F',
  dangerSurface: '#FEE2E2',
  backdrop: 'rgba(0, 32, 28, 0.45)',
  sceneSky: '#EFFAD1',
  sceneSun: '#FFFFFF',
  sceneDune: '#D8EF99',
  sceneGround: '#A7E203',
  cartOutline: '#064E3B',
};

export type ColorToken = keyof typeof lightColors;
export type Palette = Record<ColorToken, string>;
export type SchemeName = 'light' | 'dark';

const darkColors: Palette = {
  ...sharedColors,
  background: '#151718',
  surface: '#1A2A24',
  surfaceSelected: '#2B3D12',
  textPrimary: '#ECEDEE',
  textHeading: '#ECEDEE',
  textSecondary: '#ADB2B6',
  textPlaceholder: '#9298A4',
  border: '#374140',
  inputBorder: '#9BA1A6',
  link: '#A7E203',
  onLink: '#054535',
  success: '#BBF7D0',
  successSurface: '#12351F',
  info: '#BFDBFE',
  infoSurface: '#172554',
  warning: '#FBBF24',
  warningSurface: '#33260C',
  danger: '#FECACA',
  dangerSurface: '#3F1616',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  sceneSky: '#1A2A24',
  sceneSun: '#EFFAD1',
  sceneDune: '#1F3B2C',
  sceneGround: '#064E3B',
  cartOutline: '#EFFAD1',
};

export const palettes: Record<SchemeName, Palette> = {
  light: lightColors,
  dark: darkColors,
};

/** The text and fill tokens of each status tone. */
export const tones = {
  neutral: { text: 'textHeading', fill: 'surface' },
  muted: { text: 'textSecondary', fill: 'surface' },
  selected: { text: 'textHeading', fill: 'surfaceSelected' },
  success: { text: 'success', fill: 'successSurface' },
  info: { text: 'info', fill: 'infoSurface' },
  warning: { text: 'warning', fill: 'warningSurface' },
  danger: { text: 'danger', fill: 'dangerSurface' },
  onDark: { text: 'onEmphasis', fill: 'surfaceOnEmphasis' },
  accent: { text: 'onAccent', fill: 'accent' },
} as const satisfies Record<string, { text: ColorToken; fill: ColorToken }>;

export type Tone = keyof typeof tones;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

function createTextStyle(
  weight: keyof typeof fontFamilies,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0
): TextStyle {
  return {
    fontFamily: fontFamilies[weight],
    fontSize,
    lineHeight,
    letterSpacing,
  };
}

export const textStyles = {
  figure: createTextStyle('bold', 40, 44, -0.8),
  headline: createTextStyle('semibold', 36, 40, -0.7),
  title: createTextStyle('bold', 26, 32, -0.4),
  cardTitle: createTextStyle('bold', 22, 28, -0.2),
  tileNumber: createTextStyle('bold', 19, 22),
  section: createTextStyle('semibold', 18, 26),
  input: createTextStyle('regular', 18, 28),
  option: createTextStyle('medium', 17, 22),
  body: createTextStyle('regular', 16, 22),
  bodyMedium: createTextStyle('medium', 16, 22),
  bodyStrong: createTextStyle('semibold', 16, 22),
  callout: createTextStyle('regular', 15, 20),
  calloutStrong: createTextStyle('semibold', 15, 20),
  caption: createTextStyle('regular', 14, 19),
  captionMedium: createTextStyle('medium', 14, 19),
  captionStrong: createTextStyle('semibold', 14, 19),
  badge: createTextStyle('semibold', 13, 18),
  footnote: createTextStyle('medium', 13, 18),
  tab: createTextStyle('medium', 12, 16),
  tabStrong: createTextStyle('semibold', 12, 16),
  tileLabel: createTextStyle('medium', 11, 14),
};

export type TextVariant = keyof typeof textStyles;

export const MAX_FONT_SCALE = 2;
/** The limit for text in a shape that cannot grow, such as an avatar or a tab. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 32,
  gutter: 20,
} as const;

export const radii = {
  badge: 8,
  row: 12,
  card: 16,
  sheet: 24,
  full: 999,
} as const;

export const sizes = { touchTarget: 48, button: 52, tabBar: 68 } as const;

export const shadows = {
  raised: '0 1px 3px rgba(0, 0, 0, 0.16)',
  floating: '0 6px 18px rgba(0, 0, 0, 0.14)',
} as const;
