import { memo, type ReactNode } from 'react';
import { HStack } from '../../components/HStack';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAppDispatch } from '../../hooks/useStore';
import {
  askToEndSession,
  endSession,
  pauseSession,
  retrySave,
  startAnyway,
} from '../../store/userThunks';

interface Props {
  storageError: string | null;
  canStartAnyway: boolean;
  canFinish: boolean;
}

export const LiveControls = memo(
  ({ storageError, canStartAnyway, canFinish }: Props): ReactNode => {
    const dispatch = useAppDispatch();
    return (
      <>
        {storageError !== null && (
          <Notice message={`The last rep is not stored yet. (${storageError})`}>
            <Button
              variant="link"
              label="Retry"
              onPress={() => dispatch(retrySave())}
            />
          </Notice>
        )}
        {canStartAnyway && (
          <Button
            label="Start anyway"
            onPress={() => dispatch(startAnyway())}
          />
        )}
        {canFinish ? (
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
              icon="x"
              label="End"
              onPress={() => dispatch(askToEndSession())}
            />
          </HStack>
        )}
      </>
    );
  },
);
