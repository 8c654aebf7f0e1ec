import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Explainer } from '../../components/Explainer';
import { CONNECT_ATTEMPTS } from '../../constants/limits';
import { useStoreDispatch, useStoreValue } from '../../hooks/useStore';
import { connectTrainer } from '../../store/userCommands';
import { AccessHelp } from './AccessHelp';

/** What stands between her and a connected trainer, and what to do about it. */
export function Reconnect(): ReactNode {
  const dispatch = useStoreDispatch();
  const access = useStoreValue(state => state.access);
  const connection = useStoreValue(state => state.connection);

  if (access !== 'ready') return <AccessHelp access={access} />;
  if (connection.kind === 'failed') {
    return (
      <Explainer
        icon="wifi-off"
        title="Could not reach your trainer"
        message={`${connection.afterSearch ? '' : `Attempt ${CONNECT_ATTEMPTS} of ${CONNECT_ATTEMPTS} failed. `}Check that it is on, and move the phone closer.`}
      >
        <Button label="Try again" onPress={() => dispatch(connectTrainer())} />
      </Explainer>
    );
  }
  return (
    <Explainer
      icon="spinner"
      title="Connecting to your trainer"
      message={
        connection.kind === 'connecting'
          ? `Attempt ${connection.attempt} of ${CONNECT_ATTEMPTS}`
          : 'Looking for it nearby. Is it switched on?'
      }
    />
  );
}
