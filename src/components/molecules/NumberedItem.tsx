import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BRAND, RADII } from '../../theme';
import { AppText, Column, Row } from '../atoms';

export function NumberedItem({ number, children }: { number: number; children: ReactNode }): ReactElement {
  return (
    <Row align="flex-start">
      <View style={styles.number}>
        <AppText variant="badge" color="onAccent">
          {number}
        </AppText>
      </View>
      <Column isFlexible>{children}</Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  number: {
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.badge,
    backgroundColor: BRAND.paleLime,
  },
});
