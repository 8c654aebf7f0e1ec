import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { acknowledgeRecovery } from '../../store/userThunks';
import { pluralize } from '../../utils/format';

export function RecoveryNotice(): ReactNode {
  const dispatch = useAppDispatch();
  const { sessions, needsSpace } = useAppSelector(state => state.recovery);
  if (needsSpace) {
    return (
      <Notice message="This phone is full. Free some space, and the session that was cut off will join your history." />
    );
  }
  return sessions.map(({ id, repsDone }) => (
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
