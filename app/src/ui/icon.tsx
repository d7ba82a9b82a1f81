import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from './text';
import { useColors } from './theme';

/** Import each glyph by its own path, `lucide-react-native/icons/lock`, or all of them are bundled. */
export type Glyph = LucideIcon;

/** Decoration: the words beside it, or its button's label, carry the meaning. */
export function Icon({
  glyph: Shape,
  tone = 'ink',
  size = 22,
}: {
  glyph: Glyph;
  tone?: Tone;
  size?: number;
}): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Shape color={colors[tone]} size={size} />
    </View>
  );
}
