import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import {
  fastSetResult,
  liftsLabel,
  positionLabel,
} from '../../domain/progress/sessionLabels';
import {
  changeSinceFirstWeek,
  mainTip,
} from '../../domain/progress/sessionReview';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsRestoring, selectSessions } from '../../store/selectors';
import type { ScoredRep, SessionOverview } from '../../types/records';
import { formatDegrees } from '../../utils/format';
import { CHANGE_COLORS } from '../charts/changeColor';
import { SessionFlags } from './SessionFlags';

export function SessionReviewCard({
  session,
  reps,
  children,
}: {
  session: SessionOverview;
  reps: ScoredRep[] | null;
  /** Her curve. */
  children: ReactNode;
}): ReactNode {
  const history = useAppSelector(selectSessions);
  // Her first week may not have arrived yet.
  const restoring = useAppSelector(selectIsRestoring);
  const change = restoring ? null : changeSinceFirstWeek(session, history);
  const fastResult = fastSetResult(session);
  const { typicalLiftDeg } = session.stats;
  return (
    <Card>
      <SessionFlags session={session} />
      <AppText variant="pageTitle">{liftsLabel(session)}</AppText>
      {typicalLiftDeg !== null && (
        <AppText
          variant="strong"
          color={change ? CHANGE_COLORS[change.verdict] : 'text'}
        >
          Typically {formatDegrees(typicalLiftDeg)}.
          {change &&
            ` Your first week ${positionLabel(session)} averaged ${formatDegrees(change.fromDeg)}, so this is ${change.verdict}.`}
        </AppText>
      )}
      {fastResult && <AppText variant="strong">{fastResult}</AppText>}
      {children}
      {reps && <AppText color="softText">{mainTip(reps)}</AppText>}
    </Card>
  );
}
