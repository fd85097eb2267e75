import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, useTheme, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type IconTileProps = { tone: Tone } & ({ icon: IconName; label?: string } | { text: string });

export function IconTile({ tone, ...content }: IconTileProps): ReactElement {
  return (
    <View style={[styles.tile, { backgroundColor: useTheme().surfaces[tone] }]}>
      {'icon' in content ? (
        <Icon name={content.icon} color={tone} label={content.label} />
      ) : (
        <AppText variant="label" color={tone}>
          {content.text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: 40, minHeight: 40, borderRadius: RADII.icon, alignItems: 'center', justifyContent: 'center' },
});
