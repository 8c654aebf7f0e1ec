import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Explainer } from '../../components/Explainer';
import { Words } from '../../components/Words';
import { useStoreDispatch, useStoreValue } from '../../hooks/useStore';
import { endSession, resumeSession } from '../../store/userCommands';
import type { PauseReason } from '../../types/training';
import { counted } from '../../utils/figures';
import { Reconnect } from '../device/Reconnect';

const WORDS: Record<PauseReason, { title: string; message: string }> = {
  asked: { title: 'Paused', message: 'Carry on, or end this session?' },
  leftApp: {
    title: 'Paused while you were away',
    message: 'Settle back into position, then resume.',
  },
  silence: {
    title: 'Connected again',
    message: 'The signal dropped for a while. Resume when you are ready.',
  },
  weakSignal: {
    title: 'Move the phone closer',
    message:
      'The signal keeps breaking up. Rest the phone near your hips, or finish for now.',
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
  const dispatch = useStoreDispatch();
  const connected = useStoreValue(
    state => state.connection.kind === 'connected',
  );
  const dropped = repsDone > 0 && (!connected || reason === 'silence');
  return (
    <>
      {connected ? (
        <Explainer icon="pause" {...WORDS[reason]}>
          <Button
            icon="play"
            label="Resume"
            onPress={() => dispatch(resumeSession())}
          />
        </Explainer>
      ) : (
        <Reconnect />
      )}
      <Button
        kind="plain"
        label={dropped ? 'Save as aborted' : 'End session'}
        onPress={() => dispatch(endSession())}
      />
      {dropped && <Button kind="danger" label="Discard" onPress={onDiscard} />}
      <Words look="small" color="softText" centred>
        {repsDone > 0
          ? `${counted(repsDone, 'rep')} finished and kept so far.`
          : 'No rep is finished yet, so there is nothing to save.'}
      </Words>
    </>
  );
}
