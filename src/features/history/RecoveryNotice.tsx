import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { acknowledgeRecovery } from '../../store/userThunks';
import { pluralize } from '../../utils/format';

export function RecoveryNotice(): ReactNode {
  const dispatch = useAppDispatch();
  return useAppSelector(state => state.recovered).map(({ id, repsDone }) => (
    <Notice
      key={id}
      tone="info"
      message={`Steady closed during a session. It was saved with its ${pluralize(repsDone, 'finished rep')}.`}
    >
      <Button
        variant="link"
        label="OK"
        onPress={() => dispatch(acknowledgeRecovery())}
      />
    </Notice>
  ));
}
