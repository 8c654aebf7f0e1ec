import { type ReactNode, useEffect, useState } from 'react';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Chips';
import { HStack } from '../../components/HStack';
import { Screen } from '../../components/Screen';
import { RestoreNotice } from '../../features/history/RestoreNotice';
import { ClinicianReport } from '../../features/share/ClinicianReport';
import { useAppDispatch } from '../../hooks/useStore';
import { notesHidden } from '../../store/slices';
import type { AppScreenProps } from '../../types/routes';

const RANGES = [4, 12, 26].map(weeks => [weeks, `${weeks} weeks`] as const);

export function ShareScreen({
  navigation,
}: AppScreenProps<'Share'>): ReactNode {
  const [weeks, setWeeks] = useState(12);
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(notesHidden.actions.hide());
  }, [dispatch]);
  return (
    <Screen
      kicker="Read only"
      title="Progress summary"
      dock={
        <HStack>
          <Button
            fill
            variant="secondary"
            label="Save as PDF"
            onPress={() => navigation.navigate('SavePdf', { weeks })}
          />
          <Button fill large label="Done" onPress={navigation.goBack} />
        </HStack>
      }
    >
      <Chips
        label="Date range"
        options={RANGES}
        chosen={weeks}
        onChoose={setWeeks}
      />
      <RestoreNotice />
      <ClinicianReport weeks={weeks} />
    </Screen>
  );
}
