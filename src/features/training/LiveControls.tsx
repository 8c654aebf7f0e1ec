import type { ReactNode } from 'react';
import { HStack } from '../../components/HStack';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ROUTINES } from '../../constants/routines';
import { useAppDispatch } from '../../hooks/useStore';
import {
  askToEndSession,
  endSession,
  pauseSession,
  retrySave,
  startAnyway,
} from '../../store/userThunks';
import type { TrainingState } from '../../types/training';

export function LiveControls({
  training: { stage, reps, routine, storageError },
}: {
  training: TrainingState;
}): ReactNode {
  const dispatch = useAppDispatch();
  const running = stage.kind === 'running';
  return (
    <>
      {running && storageError !== null && (
        <Notice message={`The last rep is not stored yet. (${storageError})`}>
          <Button
            variant="link"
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
        <HStack>
          <Button
            fill
            variant="secondary"
            icon="pause"
            label="Pause"
            onPress={() => dispatch(pauseSession())}
          />
          <Button
            fill
            variant="secondary"
            icon="square"
            label="End"
            onPress={() => dispatch(askToEndSession())}
          />
        </HStack>
      )}
    </>
  );
}
