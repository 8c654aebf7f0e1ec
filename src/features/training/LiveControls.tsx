import type { ReactNode } from 'react';
import { Across } from '../../components/Across';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ROUTINES } from '../../constants/routines';
import { useStoreDispatch } from '../../hooks/useStore';
import {
  endSession,
  pauseSession,
  retrySave,
  startAnyway,
} from '../../store/userCommands';
import type { TrainingState } from '../../types/training';

export function LiveControls({
  training: { stage, reps, routine, storageError },
}: {
  training: TrainingState;
}): ReactNode {
  const dispatch = useStoreDispatch();
  const running = stage.kind === 'running';
  return (
    <>
      {running && storageError !== null && (
        <Notice message={`The last rep is not stored yet. (${storageError})`}>
          <Button
            kind="link"
            label="Retry"
            onPress={() => dispatch(retrySave())}
          />
        </Notice>
      )}
      {running && stage.canStartAnyway && (
        <Button label="Start anyway" onPress={() => dispatch(startAnyway())} />
      )}
      {reps.length === ROUTINES[routine].reps ? (
        <Button
          icon="check"
          label="Finish"
          onPress={() => dispatch(endSession())}
        />
      ) : (
        <Across>
          <Button
            fill
            kind="plain"
            icon="pause"
            label="Pause"
            onPress={() => dispatch(pauseSession())}
          />
          <Button
            fill
            kind="plain"
            icon="square"
            label="End"
            onPress={() => dispatch(endSession())}
          />
        </Across>
      )}
    </>
  );
}
