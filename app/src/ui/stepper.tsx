import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from './button';
import { RULED_ROW } from './row';
import { Text } from './text';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

/** A row for a small whole number. Its buttons are "Decrease LABEL" and "Increase LABEL". */
export function Stepper({ label, value, min, max, onChange }: StepperProps): ReactElement {
  return (
    <View role="group" aria-label={label} className={`${RULED_ROW} flex-wrap justify-between`}>
      <Text className="shrink">{label}</Text>
      <View className="flex-row items-center rounded border border-border">
        <IconButton
          label={`Decrease ${label}`}
          icon={Minus}
          tone="primary"
          disabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <Text variant="name" aria-live="polite" className="min-w-8 text-center">
          {value}
        </Text>
        <IconButton
          label={`Increase ${label}`}
          icon={Plus}
          tone="primary"
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </View>
  );
}
