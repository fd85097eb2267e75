import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { GRADIENTS } from '../../theme';

/** Fills its parent, which must hide its overflow to keep rounded corners. */
export function GradientFill({ name }: { name: keyof typeof GRADIENTS }): ReactElement {
  const gradientId = `gradient${useId().replace(/\W/g, '')}`;
  const [startColor, endColor] = GRADIENTS[name];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2={name === 'hero' ? '1' : '0'}>
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
