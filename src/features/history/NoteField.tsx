import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useAsyncAction } from '../../components/useAsyncAction';
import { NOTE_MAX_LENGTH } from '../../constants/limits';
import { useAppDispatch } from '../../hooks/useStore';
import { editNote } from '../../store/userThunks';
import type { Session } from '../../types/records';

/** Stores every keystroke, so that leaving mid-word loses nothing. */
export function NoteField({ session }: { session: Session }): ReactNode {
  const dispatch = useAppDispatch();
  const { error, run } = useAsyncAction();
  // Held only until it is stored: then an edit from her other phone can show.
  const [unstored, setUnstored] = useState<string | null>(null);
  const text = unstored ?? session.notes;

  function store(typed: string): void {
    setUnstored(typed);
    run(async () => {
      await dispatch(editNote(session.id, typed));
      setUnstored(latest => (latest === typed ? null : latest));
    });
  }

  return (
    <>
      <TextField
        multiline
        label="Notes"
        placeholder="How did it feel?"
        hint={`${text.length} / ${NOTE_MAX_LENGTH}`}
        maxLength={NOTE_MAX_LENGTH}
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
