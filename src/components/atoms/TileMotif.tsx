import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

interface TileMotifProps {
  size: number | '100%';
  petalColor: string;
  dotColor?: string;
}

export function TileMotif({ size, petalColor, dotColor = petalColor }: TileMotifProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 80 80">
      {[0, 90, 180, 270].map(angle => (
        <G key={angle} transform={`rotate(${angle} 40 40)`}>
          <Path d="M37 37Q13 37 13 13Q37 13 37 37" fill={petalColor} />
          <Circle cx={40} cy={11} r={3} fill={dotColor} />
        </G>
      ))}
      <Circle cx={40} cy={40} r={6} fill={dotColor} />
    </Svg>
  );
}
