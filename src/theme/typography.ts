export const FONT_FAMILIES = {
  regular: 'BricolageGrotesque-Regular',
  semiBold: 'BricolageGrotesque-SemiBold',
  bold: 'BricolageGrotesque-Bold',
  extraBold: 'BricolageGrotesque-ExtraBold',
};
export type FontWeightName = keyof typeof FONT_FAMILIES;

export const FONT_WEIGHTS = { regular: '400', semiBold: '600', bold: '700', extraBold: '800' } as const;

/** Bricolage Grotesque lacks most IPA letters. */
export const IPA_FONT_FAMILY = 'NotoSans-Regular';

export const MAX_FONT_SCALE = 1.6;

export const TEXT_VARIANTS = {
  display: { fontSize: 40, lineHeight: 48, weight: 'extraBold' },
  title: { fontSize: 26, lineHeight: 34, weight: 'extraBold' },
  subtitle: { fontSize: 21, lineHeight: 29, weight: 'extraBold' },
  heading: { fontSize: 18, lineHeight: 25, weight: 'bold' },
  reading: { fontSize: 18, lineHeight: 27, weight: 'regular' },
  passage: { fontSize: 16, lineHeight: 24, weight: 'regular' },
  label: { fontSize: 16, lineHeight: 22, weight: 'bold' },
  body: { fontSize: 15, lineHeight: 22, weight: 'regular' },
  caption: { fontSize: 13, lineHeight: 19, weight: 'regular' },
  badge: { fontSize: 12, lineHeight: 17, weight: 'bold' },
} satisfies Record<string, { fontSize: number; lineHeight: number; weight: FontWeightName }>;
export type TextVariant = keyof typeof TEXT_VARIANTS;
