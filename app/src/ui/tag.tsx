import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';

const KINDS = {
  plain: { box: 'border-border', tone: 'muted' },
  strong: { box: 'border-primary bg-primary', tone: 'on-primary' },
  changed: { box: 'border-changed bg-changed', tone: 'ink' },
  danger: { box: 'border-danger', tone: 'danger' },
} as const;

export function Tag({
  label,
  kind = 'plain',
  icon,
}: {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: Glyph;
}): ReactElement {
  const { box, tone } = KINDS[kind];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 self-start rounded-sm border px-1.5 py-0.5 ${box}`}
    >
      {icon && <Icon glyph={icon} tone={tone} size={14} />}
      <Text variant="caption" tone={tone} className="shrink font-display">
        {label}
      </Text>
    </View>
  );
}
