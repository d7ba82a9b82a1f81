import { useId, type ComponentRef, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Text } from './text';
import { useColors } from './theme';

export interface TextFieldProps extends Omit<TextInputProps, 'className' | 'style'> {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({ label, hint, error, className = '', ...props }: TextFieldProps): ReactElement {
  const { border } = useColors();
  const noteId = useId();
  const note = error ?? hint;
  return (
    <View className={`gap-1 ${className}`}>
      <Text variant="caption" aria-hidden className="font-semibold">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        accessibilityHint={note}
        {...{ 'aria-invalid': Boolean(error), 'aria-describedby': note && noteId }}
        placeholderTextColor={border}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={`w-full rounded bg-ground px-3 py-2 text-body text-ink ${props.multiline ? 'min-h-40' : 'min-h-12'} ${error ? 'border-2 border-danger' : 'border border-border'}`}
        {...props}
      />
      {note && (
        <Text
          id={noteId}
          role={error ? 'alert' : undefined}
          variant="caption"
          tone={error ? 'danger' : 'muted'}
        >
          {note}
        </Text>
      )}
    </View>
  );
}
