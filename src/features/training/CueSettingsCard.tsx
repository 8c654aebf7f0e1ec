import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { FoldingCard } from '../../components/FoldingCard';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { ToggleRow } from '../../components/ToggleRow';
import { useAsyncAction } from '../../components/useAsyncAction';
import { BUZZES } from '../../constants/buzzes';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectSessions } from '../../store/selectors';
import { setSpokenCues, tryBuzz } from '../../store/userThunks';

const MEANINGS = [
  [BUZZES.lift, 'One buzz', 'Lift'],
  [BUZZES.relax, 'Two buzzes', 'Relax'],
  [BUZZES.attention, 'Three buzzes', 'Look at the phone'],
] as const;

export function CueSettingsCard(): ReactNode {
  const dispatch = useAppDispatch();
  const spokenCues = useAppSelector(state => state.phoneSettings.spokenCues);
  const isFirstSession = useAppSelector(
    state => selectSessions(state).length === 0,
  );
  const { error, run } = useAsyncAction();
  return (
    <FoldingCard title="Buzzes and spoken cues" startsOpen={isFirstSession}>
      {MEANINGS.map(([times, label, meaning]) => (
        <Row
          key={label}
          label={label}
          hint={meaning}
          mark={
            <AppText variant="strong" color="accent">
              Feel it
            </AppText>
          }
          onPress={() => dispatch(tryBuzz(times))}
        />
      ))}
      <AppText color="softText">
        Felt nothing? Turn on vibration in your phone’s settings. Silent mode,
        Do Not Disturb and battery saving can mute it.
      </AppText>
      <ToggleRow
        label="Spoken cues"
        hint="Anyone nearby can hear them"
        on={spokenCues}
        onChange={on => run(() => dispatch(setSpokenCues(on)))}
      />
      <Notice message={error} />
    </FoldingCard>
  );
}
