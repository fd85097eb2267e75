import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BRAND, DARK_THEME, HERO_THEME, RADII, SPACING, ThemeContext } from '../../theme';
import { Column, GradientFill, TileMotif } from '../atoms';

/** A navy card with the tile motif. Its children use HERO_THEME. */
export function HeroCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.card}>
      <GradientFill name="hero" />
      <View aria-hidden style={styles.motif}>
        <TileMotif size={230} petalColor={BRAND.white} />
      </View>
      <Column gap="md" style={styles.content}>
        <ThemeContext value={HERO_THEME}>{children}</ThemeContext>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADII.hero,
    borderWidth: 1,
    borderColor: DARK_THEME.colors.border,
    backgroundColor: BRAND.navy,
    overflow: 'hidden',
  },
  motif: { position: 'absolute', top: -104, right: -100, opacity: 0.07 },
  content: { padding: SPACING.lg },
});
