import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { mainTip, reviewSession } from '../../domain/progress/sessionReview';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsRestoring, selectSessions } from '../../store/selectors';
import type { Rep, SessionOverview } from '../../types/records';

export function SessionReviewCard({
  session,
  reps,
}: {
  session: SessionOverview;
  reps: Rep[] | null;
}): ReactNode {
  const history = useAppSelector(selectSessions);
  // Her first week may not have arrived yet.
  const restoring = useAppSelector(selectIsRestoring);
  const { headline, typicalLift } = reviewSession(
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
      {reps && (
        <AppText variant="strong" color="softText">
          {mainTip({ reps, routine: session.routine })}
        </AppText>
      )}
    </Card>
  );
}
