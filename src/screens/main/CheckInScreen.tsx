import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Screen } from '../../components/Screen';
import { CheckInForm } from '../../features/checkIn/CheckInForm';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectAllCheckIns, selectToday } from '../../store/selectors';
import { deleteCheckIn, saveCheckIn } from '../../store/userThunks';
import type { AppScreenProps } from '../../types/routes';
import { formatDay } from '../../utils/dateFormat';

export function CheckInScreen({
  navigation,
  route,
}: AppScreenProps<'CheckIn'>): ReactNode {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const saved = useAppSelector(selectAllCheckIns).find(
    ({ id }) => id === route.params.id,
  );
  const [deleting, setDeleting] = useState(false);
  return (
    <Screen
      kicker={formatDay(saved?.localDate ?? today, today)}
      title={saved ? 'Edit check-in' : 'Weekly check-in'}
      onBack={navigation.goBack}
    >
      <CheckInForm
        saved={saved}
        onSave={answers =>
          dispatch(saveCheckIn(answers, saved?.id)).then(navigation.goBack)
        }
      />
      {saved && (
        <Button
          variant="danger"
          icon="trash-2"
          label="Delete"
          onPress={() => setDeleting(true)}
        />
      )}
      {saved && deleting && (
        <ConfirmSheet
          question="Delete this check-in?"
          consequence="It will be removed from this phone and from your account. This cannot be undone."
          confirmLabel="Delete check-in"
          onConfirm={() =>
            dispatch(deleteCheckIn(saved)).then(navigation.goBack)
          }
          onClose={() => setDeleting(false)}
        />
      )}
    </Screen>
  );
}
