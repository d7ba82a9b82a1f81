import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { FieldArt } from './field-art';
import { Text } from './text';
import { useColors } from './theme';

/** Says why there is nothing here. Its children are the buttons that lead on. */
export function EmptyState({
  title,
  message,
  children,
}: {
  title: string;
  message: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View className="w-full max-w-form items-center gap-2 self-center py-4">
      <FieldArt size={132} />
      <Text variant="title" heading={2} className="pt-2 text-center">
        {title}
      </Text>
      <Text tone="muted" className="text-center">
        {message}
      </Text>
      {children && <View className="gap-2 self-stretch pt-3">{children}</View>}
    </View>
  );
}

export function Loading({ label }: { label: string }): ReactElement {
  const { primary } = useColors();
  return (
    <View role="status" className="items-center gap-3 py-8">
      <ActivityIndicator aria-hidden size="large" color={primary} />
      <Text tone="muted">{label}</Text>
    </View>
  );
}
