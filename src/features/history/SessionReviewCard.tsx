import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { reviewSession } from '../../domain/progress/sessionReview';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsRestoring, selectSessions } from '../../store/selectors';
import type { Session } from '../../types/records';

export function SessionReviewCard({
  session,
}: {
  session: Session;
}): ReactNode {
  const history = useAppSelector(selectSessions);
  // Her first week may not have arrived yet.
  const restoring = useAppSelector(selectIsRestoring);
  const { headline, typicalLift, tip } = reviewSession(
    session,
    restoring ? [] : history,
  );
  return (
    <Card>
      <AppText variant="pageTitle">{headline}</AppText>
      {typicalLift && (
        <AppText variant="heading" color="good">
          {typicalLift}
        </AppText>
      )}
      <AppText variant="strong" color="softText">
        {tip}
      </AppText>
    </Card>
  );
}
