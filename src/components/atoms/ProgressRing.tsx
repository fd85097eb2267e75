import type { ReactElement, ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useAnimatedProgress } from '../../hooks/app/useAnimatedProgress';
import { GRADIENTS, useTheme } from '../../theme';
import { Column } from './Layout';

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  children: ReactNode;
}

export function ProgressRing({ fraction, size, children }: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const progress = useAnimatedProgress(1, 600);
  // An SVG circle starts at 3 o'clock, so the ring comes to rest a quarter turn back.
  const rotate = progress.interpolate({ inputRange: [0, 1], outputRange: ['-210deg', '-90deg'] });
  const strokeWidth = size * 0.09;
  const circle = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;

  return (
    <Column align="center" justify="center" style={{ width: size, height: size }}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.text} strokeOpacity={0.1} />
          {fraction > 0 && (
            <Circle
              {...circle}
              stroke={GRADIENTS.accent[1]}
              strokeLinecap="round"
              strokeDasharray={[circumference * fraction, circumference]}
            />
          )}
        </Svg>
      </Animated.View>
      {children}
    </Column>
  );
}
