import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { StatusMessage } from '../../components/StatusMessage';
import { AppText } from '../../components/AppText';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { endSession, resumeSession } from '../../store/userThunks';
import type { PauseReason } from '../../types/training';
import { pluralize } from '../../utils/format';
import { Reconnect } from '../trainer/Reconnect';

const LABELS: Record<PauseReason, { title: string; message: string }> = {
  asked: { title: 'Paused', message: 'Carry on, or end this session?' },
  ending: { title: 'End this session?', message: 'Some reps are still to do.' },
  leftApp: {
    title: 'Paused while you were away',
    message: 'Settle back into position, then resume.',
  },
  silence: {
    title: 'Your trainer is back',
    message: 'The signal dropped for a while. Resume when you are ready.',
  },
  weakSignal: {
    title: 'Move the phone closer',
    message:
      'Three reps in a row could not be measured. Keep the phone near your hips, check the trainer’s position, or finish for now.',
  },
  trainerRestarted: {
    title: 'The trainer restarted',
    message: 'It is ready again. Resume when you are.',
  },
};

interface Props {
  reason: PauseReason;
  repsDone: number;
  onDiscard: () => void;
}

export function PauseOptions({
  reason,
  repsDone,
  onDiscard,
}: Props): ReactNode {
  const dispatch = useAppDispatch();
  const connected = useAppSelector(
    state => state.connection.kind === 'connected',
  );
  const dropped = repsDone > 0 && (!connected || reason === 'silence');
  // With the trainer back, Resume is the one thing to find.
  const isBack = connected && reason === 'silence';
  return (
    <>
      {connected ? (
        <StatusMessage icon="pause" {...LABELS[reason]}>
          <Button
            large
            icon="play"
            label="Resume"
            onPress={() => dispatch(resumeSession())}
          />
        </StatusMessage>
      ) : (
        <Reconnect />
      )}
      <Button
        variant={isBack ? 'link' : 'secondary'}
        label={dropped ? 'Save as aborted' : 'End session'}
        onPress={() => dispatch(endSession())}
      />
      {dropped && (
        <Button
          variant={isBack ? 'link' : 'danger'}
          label="Discard"
          onPress={onDiscard}
        />
      )}
      <AppText color="softText" centered>
        {repsDone > 0
          ? `${pluralize(repsDone, 'rep')} finished and kept so far.`
          : 'No rep is finished yet, so there is nothing to save.'}
      </AppText>
    </>
  );
}
