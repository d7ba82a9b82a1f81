import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from './theme';

const BASES = [
  [130, 100],
  [90, 60],
  [50, 100],
];

/** A chalk drawing of an infield, seen from above. */
export function FieldArt({ size, faint }: { size: number; faint?: boolean }): ReactElement {
  const colors = useColors();
  const chalk = faint ? colors.rule : colors.primary;
  return (
    <View aria-hidden>
      <Svg width={size} height={(size * 150) / 180} viewBox="0 0 180 150">
        <G stroke={chalk} strokeWidth={2.5} strokeLinejoin="round" fill="none">
          <Path d="M90 140 L6 56 A100 100 0 0 1 174 56 Z" fill={colors.surface} />
          <Path d="M33 83 A62 62 0 0 1 147 83" />
          <Path d="M130 100 L90 60 L50 100" />
          <Circle cx={90} cy={101} r={6} />
        </G>
        {BASES.map(([x, y]) => (
          <Rect
            key={x}
            x={x - 5}
            y={y - 5}
            width={10}
            height={10}
            fill={chalk}
            transform={`rotate(45 ${x} ${y})`}
          />
        ))}
        <Path d="M83 131 h14 v7 l-7 7 l-7 -7 Z" fill={chalk} />
      </Svg>
    </View>
  );
}
