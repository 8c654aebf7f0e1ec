import { type ReactNode, useState } from 'react';
import type { TextInputProps } from 'react-native';
import { Button } from './Button';
import { TextField } from './TextField';
import { useAsyncAction } from './useAsyncAction';

interface Props extends TextInputProps {
  label: string;
  stored: string;
  maxLength: number;
  onStore: (text: string) => Promise<void>;
}

/** Stores every keystroke, so that leaving mid-word loses nothing. */
export function AutosaveField({ stored, onStore, ...field }: Props): ReactNode {
  const { error, run } = useAsyncAction();
  // Held only until it is stored: then an edit from her other phone can show.
  const [unstored, setUnstored] = useState<string | null>(null);
  const text = unstored ?? stored;

  function store(typed: string): void {
    setUnstored(typed);
    run(async () => {
      await onStore(typed);
      setUnstored(latest => (latest === typed ? null : latest));
    });
  }

  return (
    <>
      <TextField
        {...field}
        hint={`${text.length} / ${field.maxLength}`}
        value={text}
        onChangeText={store}
        error={error && `Not saved. ${error}`}
      />
      {error !== null && (
        <Button variant="secondary" label="Retry" onPress={() => store(text)} />
      )}
    </>
  );
}
