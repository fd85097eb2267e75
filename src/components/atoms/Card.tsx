import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADII, SPACING } from '../../theme';
import { Column, type LayoutProps } from './Layout';

export function Card({ gap = 'md', style, ...layoutProps }: LayoutProps): ReactElement {
  return <Column gap={gap} style={[useStyles().card, style]} {...layoutProps} />;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  divider: { alignSelf: 'stretch', height: 1, backgroundColor: colors.border },
}));
