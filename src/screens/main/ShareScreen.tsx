import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Chips';
import { Screen } from '../../components/Screen';
import { RestoreNotice } from '../../features/history/RestoreNotice';
import { ClinicianReport } from '../../features/share/ClinicianReport';
import type { AppScreenProps } from '../../types/routes';

const RANGES = [4, 12, 26].map(weeks => [weeks, `${weeks} weeks`] as const);

export function ShareScreen({
  navigation,
}: AppScreenProps<'Share'>): ReactNode {
  const [weeks, setWeeks] = useState(12);
  return (
    <Screen
      kicker="Read only"
      title="Progress summary"
      dock={<Button large label="Done" onPress={navigation.goBack} />}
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
