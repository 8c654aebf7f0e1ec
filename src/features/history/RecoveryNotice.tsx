import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useStoreDispatch, useStoreValue } from '../../hooks/useStore';
import { acknowledgeRecovery } from '../../store/userCommands';
import { counted } from '../../utils/figures';

export function RecoveryNotice(): ReactNode {
  const dispatch = useStoreDispatch();
  return useStoreValue(state => state.recovered).map(({ id, repsDone }) => (
    <Notice
      key={id}
      tone="info"
      message={`Steady closed during a session. It was saved with its ${counted(repsDone, 'finished rep')}.`}
    >
      <Button
        kind="link"
        label="OK"
        onPress={() => dispatch(acknowledgeRecovery())}
      />
    </Notice>
  ));
}
