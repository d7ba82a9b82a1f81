import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useRoom } from './room';
import { Text } from './text';
import { useColors } from './theme';

/** A numeral or initials on a home plate. */
export function Plate({
  label,
  outlined,
  size = 34,
}: {
  label: string;
  outlined?: boolean;
  size?: number;
}): ReactElement {
  const { primary } = useColors();
  const side = size * Math.max(1, useRoom().textScale * 0.8);
  return (
    <View
      className="items-center justify-center"
      style={{ width: side, height: side, paddingBottom: side / 6 }}
    >
      <View aria-hidden className="absolute inset-0">
        <Svg width={side} height={side} viewBox="0 0 34 34">
          <Path
            d="M2 2 H32 V20 L17 32 L2 20 Z"
            fill={outlined ? 'none' : primary}
            stroke={primary}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <Text variant="name" tone={outlined ? 'primary' : 'on-primary'} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
