import { memo, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/Swipeable';
import { Touchable } from '../../components/Touchable';
import { AppText } from '../../components/AppText';
import { colors } from '../../theme/colors';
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

function deleteMark(): ReactNode {
  return (
    <View aria-hidden style={styles.mark}>
      <AppText variant="strong" color="page">
        Delete
      </AppText>
    </View>
  );
}

export const SessionRow = memo(
  ({ session, onOpen, onDelete }: Props): ReactNode => {
    // With a mouse, the end of a drag is also a click.
    const dragged = useRef(false);
    return (
      <Swipeable
        renderRightActions={deleteMark}
        overshootRight={false}
        onSwipeableOpenStartDrag={() => (dragged.current = true)}
        onSwipeableClose={() => (dragged.current = false)}
        onSwipeableOpen={(_, row) => {
          row.close();
          onDelete(session);
        }}
      >
        <Touchable
          style={styles.row}
          onPress={() => dragged.current || onOpen(session.id)}
          accessibilityActions={SCREEN_READER_ACTIONS}
          onAccessibilityAction={() => onDelete(session)}
        >
          <SessionLines session={session} />
          <SessionFlags session={session} />
        </Touchable>
      </Swipeable>
    );
  },
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'column',
    alignItems: 'stretch',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + spacing.xs,
    backgroundColor: colors.card,
  },
  mark: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.bad,
  },
});
