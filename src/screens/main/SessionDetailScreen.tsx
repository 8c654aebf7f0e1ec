import { type ReactNode, useState } from 'react';
import { Across } from '../../components/Across';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Explainer } from '../../components/Explainer';
import { Figures } from '../../components/Figures';
import { Page } from '../../components/Page';
import { SessionCurve } from '../../features/charts/SessionCurve';
import { DeleteSessionSheet } from '../../features/history/DeleteSessionSheet';
import { NoteField } from '../../features/history/NoteField';
import { RepTable } from '../../features/history/RepTable';
import { SessionSummary } from '../../features/history/SessionSummary';
import { SessionTitle } from '../../features/history/SessionTitle';
import { TestComparison } from '../../features/history/TestComparison';
import { useStoreValue } from '../../hooks/useStore';
import { selectSessions } from '../../store/selectors';
import type { StackProps } from '../../types/routes';
import { degrees, minutesAndSeconds, seconds } from '../../utils/figures';

export function SessionDetailScreen({
  navigation,
  route,
}: StackProps<'SessionDetail'>): ReactNode {
  const { id } = route.params;
  const session = useStoreValue(state =>
    selectSessions(state).find(candidate => candidate.id === id),
  );
  const [deleting, setDeleting] = useState(false);

  if (!session) {
    return (
      <Page title="Session" onBack={navigation.goBack}>
        <Explainer icon="trash-2" title="This session has been deleted" />
      </Page>
    );
  }
  return (
    <Page title="Session" onBack={navigation.goBack}>
      <Card>
        <SessionTitle session={session} />
        <SessionSummary session={session} />
      </Card>
      {session.type === 'test' && <TestComparison test={session} />}
      <Card>
        <Figures
          values={{
            'Peak lift': degrees(session.maxPeakDeg),
            'Best hold': seconds(session.bestHoldSec),
            Duration: minutesAndSeconds(session.durationSec),
          }}
        />
      </Card>
      <SessionCurve id={id} reps={session.reps} routine={session.routine} />
      <RepTable reps={session.reps} />
      <NoteField session={session} />
      <Across>
        <Button
          fill
          kind="danger"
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
      </Across>
      {deleting && (
        <DeleteSessionSheet
          id={id}
          onClose={() => setDeleting(false)}
          onDeleted={navigation.goBack}
        />
      )}
    </Page>
  );
}
