/** Design tokens. `tailwind.config.ts` turns each color into a kebab-case class name. */

import type { TextStyle } from 'react-native';

const lightColors = {
  background: '#FBFCFD',
  card: '#F0F3F7',
  cardStrong: '#E6EAF0',
  sheet: '#FFFFFF',
  foreground: '#000000',
  muted: '#454545',
  divider: '#E0E5EB',
  outline: '#858B94',
  primary: '#5B4CCC',
  primarySoft: '#D7DEF2',
  neutral: '#454545',
  neutralSoft: '#EBEFF2',
  info: '#1F5FC4',
  infoSoft: '#E8F0FF',
  warning: '#A84A10',
  warningSoft: '#FFEFE5',
  success: '#0F7A41',
  successSoft: '#E8F9ED',
  danger: '#B42F2F',
  dangerSoft: '#FDE6E6',
  invalid: '#FFF5F5',
  primaryFill: '#5B4CCC',
  dangerFill: '#B42F2F',
  onFill: '#FFFFFF',
  scrim: '#00000080',
};

export type ColorName = keyof typeof lightColors;
export type ThemeColors = Record<ColorName, string>;

const darkColors: ThemeColors = {
  ...lightColors,
  background: '#000000',
  card: '#1A1A1A',
  cardStrong: '#262626',
  sheet: '#1A1A1A',
  foreground: '#FFFFFF',
  muted: '#919191',
  divider: '#413E47',
  outline: '#75727C',
  primary: '#9486FB',
  primarySoft: '#282446',
  neutral: '#BBBBBB',
  neutralSoft: '#2F2F2F',
  info: '#88B6FF',
  infoSoft: '#101F40',
  warning: '#E6762F',
  warningSoft: '#3A1E11',
  success: '#1AA45B',
  successSoft: '#122E25',
  danger: '#F29999',
  dangerSoft: '#5E1010',
  invalid: '#2A1A1A',
};

export const THEME_COLORS: Record<'light' | 'dark', ThemeColors> = {
  light: lightColors,
  dark: darkColors,
};

/** A tone names a text color and the tinted fill (`<tone>Soft`) that it is legible on. */
export type Tone = 'neutral' | 'info' | 'warning' | 'primary' | 'success' | 'danger';

export const PRIMARY_GRADIENT = ['#5B4CCC', '#6347C2', '#8056D1'] as const;

export const SHADOWS = {
  glow: '0 6px 18px rgba(91, 76, 204, 0.45)',
  floating: '0 6px 20px rgba(0, 0, 0, 0.16)',
} as const;

/** Each weight is a separate family, because Android selects no weight within a loaded font. */
export const FONT_FAMILIES = {
  headingMedium: 'DMSans_500Medium',
  headingSemibold: 'DMSans_600SemiBold',
  headingBold: 'DMSans_700Bold',
  body: 'Poppins_400Regular',
  bodyMedium: 'Poppins_500Medium',
  // Neither DM Sans nor Poppins has tabular figures.
  figures: 'Figtree_600SemiBold',
} as const;

const tabularFigures: TextStyle = {
  fontFamily: FONT_FAMILIES.figures,
  fontVariant: ['tabular-nums'],
};

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILIES.headingBold, fontSize: 24, lineHeight: 32 },
  title: { fontFamily: FONT_FAMILIES.headingSemibold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: FONT_FAMILIES.headingMedium, fontSize: 18, lineHeight: 24 },
  subheading: { fontFamily: FONT_FAMILIES.headingMedium, fontSize: 16, lineHeight: 22 },
  bodyLarge: { fontFamily: FONT_FAMILIES.body, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILIES.body, fontSize: 14, lineHeight: 21 },
  label: { fontFamily: FONT_FAMILIES.bodyMedium, fontSize: 14, lineHeight: 21 },
  button: { fontFamily: FONT_FAMILIES.bodyMedium, fontSize: 16, lineHeight: 24 },
  caption: { fontFamily: FONT_FAMILIES.body, fontSize: 12, lineHeight: 18 },
  chip: { fontFamily: FONT_FAMILIES.bodyMedium, fontSize: 12, lineHeight: 18 },
  amountSmall: { ...tabularFigures, fontSize: 13, lineHeight: 18 },
  amount: { ...tabularFigures, fontSize: 16, lineHeight: 22 },
  amountLarge: { ...tabularFigures, fontSize: 24, lineHeight: 30 },
  timer: { ...tabularFigures, fontSize: 56, lineHeight: 68 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

export const ICON_SIZES = { header: 24, row: 20, chip: 14 } as const;

export const SCREEN_PADDING = 16;

export const TRANSITION_DURATION_MS = 220;
