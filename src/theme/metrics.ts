export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 };
export type SpacingName = keyof typeof SPACING;

export const PAGE_MARGIN = SPACING.lg;

export const RADII = { badge: 8, icon: 12, card: 16, hero: 20, sheet: 24, pill: 999 };

export const SIZES = { touchTarget: 44, button: 52, tabBar: 64 };
