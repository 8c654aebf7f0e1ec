import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { AsyncButton } from '../../components/AsyncButton';
import { AutosaveField } from '../../components/AutosaveField';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { NOTE_MAX_LENGTH } from '../../constants/limits';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { notesHidden } from '../../store/slices';
import { dismissReplacedNote, editNote } from '../../store/userThunks';
import type { SessionOverview } from '../../types/records';

export function NoteField({
  session,
}: {
  session: SessionOverview;
}): ReactNode {
  const dispatch = useAppDispatch();
  const hidden = useAppSelector(state => state.notesHidden);
  if (hidden) {
    return (
      <Button
        variant="secondary"
        icon="lock"
        label="Show my notes"
        onPress={() => dispatch(notesHidden.actions.show())}
      />
    );
  }
  return (
    <>
      <AutosaveField
        multiline
        label="Notes"
        placeholder="How did it feel?"
        maxLength={NOTE_MAX_LENGTH}
        stored={session.notes}
        onStore={text => dispatch(editNote(session.id, text))}
      />
      {Boolean(session.replacedNote) && (
        <Notice
          tone="info"
          message="Two phones changed this note. The later text is above. This is the earlier:"
        >
          <AppText selectable>{session.replacedNote}</AppText>
          <AsyncButton
            variant="link"
            label="Dismiss"
            onPress={() => dispatch(dismissReplacedNote(session.id))}
          />
        </Notice>
      )}
    </>
  );
}
