import type { TextStyle } from 'react-native';

export const palette = {
  pageBackground: '#000000',
  barBackground: 'rgba(8, 8, 8, 0.9)',
  cardSurface: '#1A1A1A',
  elevatedSurface: '#262626',
  controlFill: 'rgba(255, 255, 255, 0.1)',
  divider: 'rgba(255, 255, 255, 0.08)',
  outline: 'rgba(255, 255, 255, 0.4)',
  inactiveTrack: '#3A3A3A',
  translucentTrack: 'rgba(255, 255, 255, 0.24)',
  neutralFill: '#707070',
  accentFill: '#E50914',
  accentText: '#FF4D55',
  accentHalo: 'rgba(229, 9, 20, 0.08)',
  primaryText: '#FFFFFF',
  secondaryText: '#AAAAAA',
  success: '#46D369',
  warning: '#F5B83D',
  scrim: 'rgba(0, 0, 0, 0.6)',
  lightScrim: 'rgba(0, 0, 0, 0.35)',
  faintScrim: 'rgba(0, 0, 0, 0.2)',
  invisibleFill: 'rgba(0, 0, 0, 0.004)',
  artworkLabel: 'rgba(0, 0, 0, 0.75)',
  transparent: 'rgba(0, 0, 0, 0)',
} as const;

/** Colour pairs for tiles without artwork. */
export const tileTints = [
  { foreground: '#5AB0FF', background: 'rgba(90, 176, 255, 0.16)' },
  { foreground: '#46D369', background: 'rgba(70, 211, 105, 0.16)' },
  { foreground: '#C58CFF', background: 'rgba(197, 140, 255, 0.16)' },
  { foreground: '#F5B83D', background: 'rgba(245, 184, 61, 0.16)' },
  { foreground: '#FF7AA8', background: 'rgba(255, 122, 168, 0.16)' },
  { foreground: '#4FD6CE', background: 'rgba(79, 214, 206, 0.16)' },
] as const;

/** Each weight is its own family: Android ignores fontWeight for fonts loaded at run time. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const;

function buildTextStyle(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  color: string = palette.primaryText,
): TextStyle {
  // Without textAlign, a right-to-left name would align with the opposite edge of its row.
  return { fontFamily, fontSize, lineHeight, color, textAlign: 'left' };
}

export const typography = {
  pageTitle: {
    ...buildTextStyle(fontFamilies.extraBold, 28, 36),
    letterSpacing: -0.6,
  },
  headline: buildTextStyle(fontFamilies.bold, 22, 28),
  sheetTitle: buildTextStyle(fontFamilies.bold, 20, 26),
  section: buildTextStyle(fontFamilies.bold, 18, 24),
  body: buildTextStyle(fontFamilies.regular, 16, 22),
  bodyStrong: buildTextStyle(fontFamilies.semiBold, 16, 22),
  bodySmall: buildTextStyle(fontFamilies.regular, 14, 20),
  description: buildTextStyle(
    fontFamilies.regular,
    15,
    22,
    palette.secondaryText,
  ),
  caption: buildTextStyle(fontFamilies.regular, 14, 20, palette.secondaryText),
  button: buildTextStyle(fontFamilies.bold, 16, 22),
  cardTitle: buildTextStyle(fontFamilies.semiBold, 14, 20),
  metadata: buildTextStyle(fontFamilies.regular, 12, 16, palette.secondaryText),
  label: buildTextStyle(fontFamilies.bold, 11, 14),
  tabLabel: buildTextStyle(fontFamilies.medium, 11, 14),
  keypadDigit: buildTextStyle(fontFamilies.medium, 28, 36),
  subtitleCue: buildTextStyle(fontFamilies.medium, 18, 24),
  /** Add to any style that shows a time, size or speed. */
  tabular: { fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

export const spacingScale = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  gutter: 16,
} as const;

export const cornerRadii = {
  label: 4,
  thumbnail: 8,
  card: 12,
  tile: 16,
  sheet: 20,
  pill: 999,
} as const;

export const iconSizes = {
  xs: 14,
  sm: 18,
  md: 22,
  lg: 24,
  xl: 32,
  xxl: 40,
} as const;

export const controlSizes = {
  touchTarget: 44,
  button: 50,
  row: 52,
  tabBar: 56,
  miniPlayer: 56,
  browserToolbar: 56,
} as const;

export const opacities = { pressed: 0.6, disabled: 0.35 } as const;

export const motionDurationsMs = { short: 150, medium: 250 } as const;

/** The largest font scale for text in a bar or label whose height is fixed. */
export const COMPACT_FONT_SCALE_LIMIT = 1.3;
