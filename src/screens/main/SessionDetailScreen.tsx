import { type ReactNode, useState } from 'react';
import { AppText } from '../../components/AppText';
import { BelowTheFold } from '../../components/BelowTheFold';
import { HStack } from '../../components/HStack';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { StatusMessage } from '../../components/StatusMessage';
import { StatRow } from '../../components/StatRow';
import { Screen } from '../../components/Screen';
import { ABANDONED_MESSAGE, correctMeaning } from '../../constants/labels';
import { planOf } from '../../domain/plan/sessionPlan';
import { figureNotes } from '../../domain/progress/sessionReview';
import { SessionCurve } from '../../features/charts/SessionCurve';
import { DeleteSessionSheet } from '../../features/history/DeleteSessionSheet';
import { NoteField } from '../../features/history/NoteField';
import { RepTable } from '../../features/history/RepTable';
import { SessionReviewCard } from '../../features/history/SessionReviewCard';
import { SessionSummary } from '../../features/history/SessionSummary';
import { SessionTitle } from '../../features/history/SessionTitle';
import { TestComparison } from '../../features/history/TestComparison';
import { useSessionContent } from '../../features/history/useSessionContent';
import { BuildUpOffer } from '../../features/plan/BuildUpOffer';
import { useAppSelector } from '../../hooks/useStore';
import { selectSessions } from '../../store/selectors';
import type { AppScreenProps } from '../../types/routes';
import {
  formatDegrees,
  formatDuration,
  formatSeconds,
} from '../../utils/format';

export function SessionDetailScreen({
  navigation,
  route,
}: AppScreenProps<'SessionDetail'>): ReactNode {
  const { id, justFinished, abandoned } = route.params;
  const session = useAppSelector(state =>
    selectSessions(state).find(candidate => candidate.id === id),
  );
  const content = useSessionContent(session);
  const [deleting, setDeleting] = useState(false);

  if (!session) {
    return (
      <Screen title="Session" onBack={navigation.goBack}>
        <StatusMessage icon="trash-2" title="This session has been deleted" />
      </Screen>
    );
  }
  if (!content) {
    return (
      <Screen title="Session" onBack={navigation.goBack}>
        {null}
      </Screen>
    );
  }
  const { reps, samples } = content;
  return (
    <Screen
      title="Session"
      onBack={navigation.goBack}
      dock={
        justFinished && (
          <Button large label="Done" onPress={navigation.goBack} />
        )
      }
    >
      {abandoned && (
        <Notice
          tone="info"
          message={`${ABANDONED_MESSAGE} Its finished reps are saved.`}
        />
      )}
      <SessionReviewCard session={session} reps={reps} />
      {justFinished && session.routine === 'plan' && <BuildUpOffer />}
      {session.type === 'test' && <TestComparison test={session} />}
      <Card>
        <SessionTitle session={session} />
        <SessionSummary session={session} />
        <AppText variant="small" color="softText">
          {[
            correctMeaning(planOf(session)),
            ...(reps ? figureNotes(session, reps) : []),
          ].join(' ')}
        </AppText>
      </Card>
      <Card>
        <StatRow
          values={{
            'Peak lift': formatDegrees(session.maxPeakDeg),
            'Best hold': formatSeconds(session.bestHoldSec),
            Duration: formatDuration(session.durationSec),
          }}
        />
      </Card>
      {reps && samples ? (
        <SessionCurve reps={reps} samples={samples} session={session} />
      ) : (
        <Notice
          tone="accent"
          message="This session’s curve could not be read. Its results are safe."
        />
      )}
      {reps && <RepTable reps={reps} />}
      <BelowTheFold>
        <NoteField session={session} />
        <HStack>
          <Button
            fill
            variant="danger"
            icon="trash-2"
            label="Delete"
            onPress={() => setDeleting(true)}
          />
          <Button
            fill
            icon="eye"
            label="Share"
            onPress={() => navigation.navigate('Share')}
          />
        </HStack>
      </BelowTheFold>
      {deleting && (
        <DeleteSessionSheet
          session={session}
          onClose={() => setDeleting(false)}
          onDeleted={navigation.goBack}
        />
      )}
    </Screen>
  );
}
