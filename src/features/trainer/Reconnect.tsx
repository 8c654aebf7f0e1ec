import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { StatusMessage } from '../../components/StatusMessage';
import { PAIRING_PROMPT_HINT } from '../../constants/labels';
import { CONNECT_ATTEMPTS } from '../../constants/limits';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { connectTrainer } from '../../store/userThunks';
import { AccessHelp } from './AccessHelp';
import { ChargeHint } from './ChargeHint';

/** What stands between her and a connected trainer, and what to do about it. */
export function Reconnect(): ReactNode {
  const dispatch = useAppDispatch();
  const access = useAppSelector(state => state.access);
  const connection = useAppSelector(state => state.connection);

  if (access !== 'ready') return <AccessHelp access={access} />;
  const hint = 'mayPrompt' in connection && connection.mayPrompt && (
    <AppText color="softText" centered>
      {PAIRING_PROMPT_HINT}
    </AppText>
  );
  if (connection.kind === 'failed') {
    return (
      <StatusMessage
        icon="wifi-off"
        title="Could not reach your trainer"
        message={`${connection.afterSearch ? '' : `Attempt ${CONNECT_ATTEMPTS} of ${CONNECT_ATTEMPTS} failed. `}Check that it is on, and move the phone closer. Steady is still listening, and will connect by itself.`}
      >
        <ChargeHint />
        {hint}
        <Button
          variant="secondary"
          label="Try again"
          onPress={() => dispatch(connectTrainer())}
        />
      </StatusMessage>
    );
  }
  return (
    <StatusMessage
      icon="spinner"
      title="Connecting to your trainer"
      message={
        connection.kind === 'connecting'
          ? `Attempt ${connection.attempt} of ${CONNECT_ATTEMPTS}`
          : 'Looking for it nearby. Is it switched on?'
      }
    >
      <ChargeHint />
      {hint}
    </StatusMessage>
  );
}
