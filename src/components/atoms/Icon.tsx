import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme, type ColorName } from '../../theme';
import { ICONS } from './icons';

export type IconName = keyof typeof ICONS;

const FILLED_ICONS: IconName[] = ['play', 'pause', 'stop'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Without it the icon is decorative. */
  label?: string;
}

export function Icon({ name, size = 22, color = 'text', label }: IconProps): ReactElement {
  const LucideIcon = ICONS[name];
  const colorValue = useTheme().colors[color];
  return (
    <View accessible={Boolean(label)} role={label ? 'img' : undefined} aria-label={label} aria-hidden={!label}>
      <LucideIcon size={size} color={colorValue} fill={FILLED_ICONS.includes(name) ? colorValue : 'none'} />
    </View>
  );
}
