import type { ReactNode } from 'react';
import { AutosaveField } from '../../components/AutosaveField';
import { NOTE_MAX_LENGTH } from '../../constants/limits';
import { useAppDispatch } from '../../hooks/useStore';
import { editNote } from '../../store/userThunks';
import type { SessionOverview } from '../../types/records';

export function NoteField({
  session,
}: {
  session: SessionOverview;
}): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <AutosaveField
      multiline
      label="Notes"
      placeholder="How did it feel?"
      maxLength={NOTE_MAX_LENGTH}
      stored={session.notes}
      onStore={text => dispatch(editNote(session.id, text))}
    />
  );
}
