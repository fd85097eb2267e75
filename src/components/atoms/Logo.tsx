import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { BRAND } from '../../theme';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <Rect width={48} height={48} rx={13} fill={BRAND.navy} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M14 15q5-6 10-2t10-2" stroke={BRAND.white} strokeWidth={4} />
        <Path d="M14 29l7 7 13-14" stroke={BRAND.brightLime} strokeWidth={5.5} />
      </G>
    </Svg>
  );
}
