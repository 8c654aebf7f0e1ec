import { type ReactNode, useState } from 'react';
import { BelowTheFold } from '../../components/BelowTheFold';
import { HStack } from '../../components/HStack';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { StatusMessage } from '../../components/StatusMessage';
import { Screen } from '../../components/Screen';
import { ABANDONED_MESSAGE, ROUTINE_LABELS } from '../../constants/labels';
import { positionLabel } from '../../domain/progress/sessionLabels';
import { SessionCurve } from '../../features/charts/SessionCurve';
import { DeleteSessionSheet } from '../../features/history/DeleteSessionSheet';
import { NoteField } from '../../features/history/NoteField';
import { RepTable } from '../../features/history/RepTable';
import { SessionFigures } from '../../features/history/SessionFigures';
import { SessionReviewCard } from '../../features/history/SessionReviewCard';
import { TestComparison } from '../../features/history/TestComparison';
import { useSessionContent } from '../../features/history/useSessionContent';
import { BuildUpOffer } from '../../features/plan/BuildUpOffer';
import { useAppSelector } from '../../hooks/useStore';
import { selectSessions, selectToday } from '../../store/selectors';
import type { AppScreenProps } from '../../types/routes';
import { formatSessionTime } from '../../utils/dateFormat';

export function SessionDetailScreen({
  navigation,
  route,
}: AppScreenProps<'SessionDetail'>): ReactNode {
  const { id, justFinished, abandoned } = route.params;
  const session = useAppSelector(state =>
    selectSessions(state).find(candidate => candidate.id === id),
  );
  const today = useAppSelector(selectToday);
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
      kicker={formatSessionTime(session, today)}
      title={`${ROUTINE_LABELS[session.routine]}, ${positionLabel(session)}`}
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
      {session.type === 'test' && <TestComparison test={session} />}
      <SessionReviewCard session={session} reps={reps}>
        {reps && samples ? (
          <SessionCurve reps={reps} samples={samples} session={session} />
        ) : (
          <Notice
            tone="accent"
            message="This session’s curve could not be read."
          />
        )}
      </SessionReviewCard>
      {justFinished && session.routine === 'plan' && <BuildUpOffer />}
      <SessionFigures session={session} reps={reps} />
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
