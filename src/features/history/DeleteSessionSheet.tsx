import type { ReactNode } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useAppDispatch } from '../../hooks/useStore';
import { deleteSession } from '../../store/userThunks';

interface Props {
  id: string;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteSessionSheet({
  id,
  onClose,
  onDeleted,
}: Props): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <ConfirmSheet
      question="Delete this session?"
      consequence="It will be removed from this phone and from your account. This cannot be undone."
      confirmLabel="Delete session"
      onConfirm={() => dispatch(deleteSession(id)).then(onDeleted)}
      onClose={onClose}
    />
  );
}
