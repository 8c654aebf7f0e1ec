import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { Confirmation } from '../../components/ConfirmSheet';
import { StatusMessage } from '../../components/StatusMessage';
import { Sheet } from '../../components/Sheet';
import { ABANDONED_MESSAGE } from '../../constants/labels';
import { useAppDispatch } from '../../hooks/useStore';
import {
  discardSession,
  dismissSession,
  retrySave,
} from '../../store/userThunks';
import type { TrainingState } from '../../types/training';
import { pluralize } from '../../utils/format';
import { PauseOptions } from './PauseOptions';

function Content({
  training: { stage, reps, abandoned },
}: {
  training: TrainingState;
}): ReactNode {
  const dispatch = useAppDispatch();
  // In the same sheet, because iOS cannot show one over another.
  const [discarding, setDiscarding] = useState(false);

  if (discarding) {
    return (
      <Confirmation
        question="Discard this session?"
        consequence={`Its ${pluralize(reps.length, 'finished rep')} will not be saved.`}
        confirmLabel="Discard session"
        onConfirm={() => dispatch(discardSession())}
        onClose={() => setDiscarding(false)}
      />
    );
  }
  if (stage.kind === 'paused') {
    return (
      <PauseOptions
        reason={stage.reason}
        repsDone={reps.length}
        onDiscard={() => setDiscarding(true)}
      />
    );
  }
  if (stage.kind === 'saveFailed') {
    return (
      <StatusMessage
        icon="alert-circle"
        title="Not saved yet"
        message={`Free some space on the phone, then retry. (${stage.message})`}
      >
        <Button label="Retry" onPress={() => dispatch(retrySave())} />
        <Button
          variant="danger"
          label="Discard"
          onPress={() => setDiscarding(true)}
        />
      </StatusMessage>
    );
  }
  return (
    <StatusMessage
      icon="info"
      title="Nothing to save"
      message={
        abandoned
          ? `${ABANDONED_MESSAGE} No rep was finished.`
          : 'The session ended before its first rep was finished.'
      }
    >
      <Button label="OK" onPress={() => dispatch(dismissSession())} />
    </StatusMessage>
  );
}

/** Her choices whenever a session has stopped and needs a decision. */
export function StoppedSheet({
  training,
}: {
  training: TrainingState;
}): ReactNode {
  if (!['paused', 'saveFailed', 'empty'].includes(training.stage.kind)) {
    return null;
  }
  return (
    <Sheet label="Session stopped">
      <Content training={training} />
    </Sheet>
  );
}
