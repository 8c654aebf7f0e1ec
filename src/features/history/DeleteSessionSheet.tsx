import type { ReactNode } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ROUTINE_LABELS } from '../../constants/labels';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectToday } from '../../store/selectors';
import { deleteSession } from '../../store/userThunks';
import type { SessionOverview } from '../../types/records';
import { formatSessionTime } from '../../utils/dateFormat';

interface Props {
  session: SessionOverview;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteSessionSheet({
  session,
  onClose,
  onDeleted,
}: Props): ReactNode {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  return (
    <ConfirmSheet
      question="Delete this session?"
      consequence={`${ROUTINE_LABELS[session.routine]}, ${formatSessionTime(session, today)}. It will be removed from this phone and from your account. This cannot be undone.`}
      confirmLabel="Delete session"
      onConfirm={() => dispatch(deleteSession(session.id)).then(onDeleted)}
      onClose={onClose}
    />
  );
}
