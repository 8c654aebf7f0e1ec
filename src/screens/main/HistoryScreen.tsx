import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { Button } from '../../components/Button';
import { StatusMessage } from '../../components/StatusMessage';
import { Screen } from '../../components/Screen';
import { RestoreNotice } from '../../features/history/RestoreNotice';
import { SessionList } from '../../features/history/SessionList';
import { useAppSelector } from '../../hooks/useStore';
import {
  selectAllCheckIns,
  selectIsRestoring,
  selectSessions,
} from '../../store/selectors';

const HEADING = { kicker: 'Your progress', title: 'History' };

export function HistoryScreen(): ReactNode {
  const { navigate } = useNavigation();
  const empty = useAppSelector(
    state =>
      selectSessions(state).length + selectAllCheckIns(state).length === 0,
  );
  const restoring = useAppSelector(selectIsRestoring);
  const open = useCallback(
    (id: string) => navigate('SessionDetail', { id }),
    [navigate],
  );

  if (empty) {
    return (
      <Screen inTabs {...HEADING}>
        {restoring ? (
          <RestoreNotice />
        ) : (
          <StatusMessage
            icon="bar-chart-2"
            title="Your sessions will appear here"
            message="Start your first from Home."
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      inTabs
      {...HEADING}
      action={
        <Button
          variant="secondary"
          icon="eye"
          label="Share"
          onPress={() => navigate('Share')}
        />
      }
    >
      {contentStyle => (
        <SessionList
          contentStyle={contentStyle}
          onOpen={open}
          onOpenCheckIns={() => navigate('PastCheckIns')}
        />
      )}
    </Screen>
  );
}
