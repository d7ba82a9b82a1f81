import { useState, type ReactElement } from 'react';
import type { ZodMiniType } from 'zod/mini';
import { Button } from './button';
import { Sheet } from './sheet';
import { TextField } from './text-field';

interface NameSheetProps {
  title: string;
  initial: string;
  action: string;
  schema: ZodMiniType<string>;
  /** Returns why it failed, if it did. The sheet then stays open with the name in it. */
  onSubmit: (name: string) => string | undefined;
  onClose: () => void;
}

/** Asks for one name. */
export function NameSheet({
  title,
  initial,
  action,
  schema,
  onSubmit,
  onClose,
}: NameSheetProps): ReactElement {
  const [name, setName] = useState(initial);
  const [error, setError] = useState<string>();
  const submit = (): void => {
    const parsed = schema.safeParse(name);
    const failure = parsed.success ? onSubmit(parsed.data) : parsed.error.issues[0]?.message;
    if (failure) setError(failure);
    else onClose();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <TextField
        label="Name"
        value={name}
        error={error}
        onChangeText={setName}
        onSubmitEditing={submit}
        selectTextOnFocus
        returnKeyType="done"
      />
      <Button kind="primary" label={action} onPress={submit} />
    </Sheet>
  );
}
