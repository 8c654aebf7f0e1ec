import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SwipeRow } from '../../components/SwipeRow';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../theme/spacing';
import type { SessionOverview } from '../../types/records';
import { SessionFlags } from './SessionFlags';
import { SessionLines } from './SessionLines';

const SCREEN_READER_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface Props {
  session: SessionOverview;
  onOpen: (id: string) => void;
  onDelete: (session: SessionOverview) => void;
}

export function SessionRow({ session, onOpen, onDelete }: Props): ReactNode {
  return (
    <SwipeRow label="Delete" onSwipe={() => onDelete(session)}>
      {isSwiping => (
        <Touchable
          style={styles.row}
          onPress={() => isSwiping || onOpen(session.id)}
          accessibilityActions={SCREEN_READER_ACTIONS}
          onAccessibilityAction={() => onDelete(session)}
        >
          <SessionLines session={session} />
          <SessionFlags session={session} />
        </Touchable>
      )}
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'column',
    alignItems: 'stretch',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + spacing.xs,
  },
});
