import type { ReactElement, ReactNode } from 'react';
import { Platform, Pressable } from 'react-native';

interface CheckableProps {
  role: 'checkbox' | 'radio' | 'switch';
  checked: boolean;
  onPress: () => void;
  label?: string;
  disabled?: boolean;
  className: string;
  children: ReactNode;
}

/** The pressable part of anything that is on or off. */
export function Checkable({ checked, label, onPress, ...props }: CheckableProps): ReactElement {
  // Keyboard users expect Space here, and react-native-web gives it only to buttons.
  const onKeyDown = (event: { key: string; preventDefault: () => void }): void => {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      aria-checked={checked}
      aria-label={label}
      onPress={() => onPress()}
      {...(Platform.OS === 'web' && ({ onKeyDown } as object))}
      {...props}
    />
  );
}
