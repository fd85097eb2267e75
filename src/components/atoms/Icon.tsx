import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme, type ColorName } from '../../theme';
import { ICONS } from './icons';

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Without it the icon is decorative. */
  label?: string;
}

export function Icon({ name, size = 22, color = 'text', label }: IconProps): ReactElement {
  const LucideIcon = ICONS[name];
  return (
    <View accessible={Boolean(label)} role={label ? 'img' : undefined} aria-label={label} aria-hidden={!label}>
      <LucideIcon size={size} color={useTheme().colors[color]} />
    </View>
  );
}
