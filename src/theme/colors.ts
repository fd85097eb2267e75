export const BRAND = {
  navy: '#1A2151',
  deepNavy: '#0D112B',
  indigo: '#252C5C',
  periwinkle: '#354088',
  lime: '#94C23C',
  brightLime: '#B2EA47',
  paleLime: '#DFFFA0',
  purple: '#7F56D9',
  lavender: '#B7A4F2',
  paleLavender: '#EFEBFF',
  white: '#FFFFFF',
};

export const GRADIENTS = {
  accent: [BRAND.paleLime, '#A9D84B'],
  hero: ['#252C68', BRAND.deepNavy],
} as const;

export type Tone = 'neutral' | 'lime' | 'teal' | 'pink' | 'orange' | 'purple' | 'blue' | 'green' | 'red';

/** Each tone's name is its text colour, which has a contrast of at least 4.5 on its surface, the page and a card. */
const LIGHT_COLORS = {
  page: '#F8F9FC',
  card: BRAND.white,
  paper: '#FFFDF5',
  border: '#E5E7EF',
  scrim: 'rgba(13, 17, 43, 0.55)',
  text: BRAND.navy,
  primary: BRAND.navy,
  onPrimary: BRAND.white,
  accent: BRAND.paleLime,
  onAccent: BRAND.deepNavy,
  neutral: '#5F6580',
  lime: '#48700A',
  teal: '#0A7078',
  pink: '#B8286B',
  orange: '#A85400',
  purple: '#6B41C9',
  blue: '#0B63CE',
  green: '#17773A',
  red: '#C62A20',
};

export type ColorName = keyof typeof LIGHT_COLORS;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  surfaces: Record<Tone, string>;
  /** From no activity to the most. */
  heatmapColors: string[];
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  heatmapColors: ['#EEF0F6', '#E1F5B4', '#BFE56C', BRAND.lime, '#6C9A1C'],
  surfaces: {
    neutral: '#EEF0F6',
    lime: '#F1FBDC',
    teal: '#DFF6F7',
    pink: '#FFE8F2',
    orange: '#FFF1DE',
    purple: '#EFEBFF',
    blue: '#E5F1FF',
    green: '#E2FBE9',
    red: '#FFE9E7',
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  heatmapColors: ['#232A57', '#3F5A24', '#668C2C', BRAND.lime, '#C4EC6E'],
  colors: {
    page: BRAND.deepNavy,
    card: '#171C3F',
    paper: '#1B2148',
    border: '#2A3163',
    scrim: 'rgba(0, 0, 0, 0.65)',
    text: '#F3F5FF',
    primary: BRAND.paleLime,
    onPrimary: BRAND.deepNavy,
    accent: BRAND.paleLime,
    onAccent: BRAND.deepNavy,
    neutral: '#A6ACCB',
    lime: '#C4EC6E',
    teal: '#6FDCE3',
    pink: '#FF9CC8',
    orange: '#FFC078',
    purple: '#C3B1FF',
    blue: '#8FC1FF',
    green: '#7BE0A0',
    red: '#FF9D95',
  },
  surfaces: {
    neutral: '#232A57',
    lime: '#27381F',
    teal: '#123B4A',
    pink: '#43203F',
    orange: '#3D2E2B',
    purple: '#2F2863',
    blue: '#1A2F5C',
    green: '#163B35',
    red: '#42222F',
  },
};

/** The dark theme, with surfaces that stay visible on the hero gradient. */
export const HERO_THEME: Theme = {
  ...DARK_THEME,
  colors: { ...DARK_THEME.colors, neutral: '#C3C8E2', border: '#3C4480' },
  surfaces: { ...DARK_THEME.surfaces, neutral: '#363E78' },
};

/** Saturated colours for bars and charts, the same in both themes. */
export const FILLS: Record<Tone, string> = {
  neutral: '#9AA1C2',
  lime: BRAND.lime,
  teal: '#14A5AD',
  pink: '#E0559A',
  orange: '#FF9500',
  purple: BRAND.purple,
  blue: '#2F86F0',
  green: '#34C759',
  red: '#EF5348',
};
