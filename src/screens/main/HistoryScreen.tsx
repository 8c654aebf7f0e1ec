import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { Button } from '../../components/Button';
import { Explainer } from '../../components/Explainer';
import { Page } from '../../components/Page';
import { RestoreNotice } from '../../features/history/RestoreNotice';
import { SessionList } from '../../features/history/SessionList';
import { useStoreValue } from '../../hooks/useStore';
import { selectIsRestoring, selectSessions } from '../../store/selectors';

const HEADING = { kicker: 'Your progress', title: 'History' };

export function HistoryScreen(): ReactNode {
  const { navigate } = useNavigation();
  const empty = useStoreValue(state => selectSessions(state).length === 0);
  const restoring = useStoreValue(selectIsRestoring);
  const open = useCallback(
    (id: string) => navigate('SessionDetail', { id }),
    [navigate],
  );

  if (empty) {
    return (
      <Page inTabs {...HEADING}>
        {restoring ? (
          <RestoreNotice />
        ) : (
          <Explainer
            icon="bar-chart-2"
            title="Your sessions will appear here"
            message="Start your first from Home."
          />
        )}
      </Page>
    );
  }
  return (
    <Page
      inTabs
      {...HEADING}
      action={
        <Button
          kind="plain"
          icon="eye"
          label="Share"
          onPress={() => navigate('Share')}
        />
      }
    >
      {contentStyle => (
        <SessionList contentStyle={contentStyle} onOpen={open} />
      )}
    </Page>
  );
}
