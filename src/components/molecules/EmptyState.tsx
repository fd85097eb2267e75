import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BRAND, RADII, SPACING } from '../../theme';
import { AppText, Button, Column, Icon, Row, TileMotif, type IconName } from '../atoms';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function TileIllustration({ icon }: { icon: IconName }): ReactElement {
  return (
    <Row aria-hidden gap="none" justify="center">
      <View style={[styles.sideTile, styles.leftTile]}>
        <TileMotif size={84} petalColor={BRAND.lavender} dotColor={BRAND.purple} />
      </View>
      <View style={styles.centerTile}>
        <Icon name={icon} color="accent" size={44} />
      </View>
      <View style={[styles.sideTile, styles.rightTile]}>
        <TileMotif size={84} petalColor={BRAND.lime} dotColor={BRAND.navy} />
      </View>
    </Row>
  );
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <Column gap="xl" align="center" justify="center" style={styles.container}>
      <TileIllustration icon={icon} />
      <Column gap="sm">
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText color="neutral" isCentered>
          {message}
        </AppText>
      </Column>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xl },
  sideTile: { marginHorizontal: -14, marginTop: SPACING.lg, borderRadius: RADII.card },
  leftTile: { backgroundColor: BRAND.paleLavender, transform: [{ rotate: '-12deg' }] },
  rightTile: { backgroundColor: BRAND.paleLime, transform: [{ rotate: '12deg' }] },
  centerTile: {
    zIndex: 1,
    width: 104,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.hero,
    backgroundColor: BRAND.indigo,
  },
  action: { minWidth: 180, maxWidth: '100%' },
});
