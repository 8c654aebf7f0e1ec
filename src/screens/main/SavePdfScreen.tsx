import { type ReactNode, useState } from 'react';
import { AppText } from '../../components/AppText';
import { AsyncButton } from '../../components/AsyncButton';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { RestoreNotice } from '../../features/history/RestoreNotice';
import { selectSummary } from '../../features/share/clinicianSummary';
import { summaryPage } from '../../features/share/summaryPage';
import { selectWeekRows } from '../../features/share/weekRows';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsRestoring } from '../../store/selectors';
import { sharePdf } from '../../store/userThunks';
import type { AppScreenProps } from '../../types/routes';

const NAME_MAX_LENGTH = 80;

export function SavePdfScreen({
  navigation,
  route,
}: AppScreenProps<'SavePdf'>): ReactNode {
  const dispatch = useAppDispatch();
  const { weeks } = route.params;
  const summary = useAppSelector(state => selectSummary(state, weeks));
  const rows = useAppSelector(state => selectWeekRows(state, weeks));
  // A filed page could not say that it was made from part of her history.
  const restoring = useAppSelector(selectIsRestoring);
  const [name, setName] = useState('');
  return (
    <Screen title="Save as PDF" onBack={navigation.goBack}>
      <AppText color="softText">
        One page, for {summary.dates}. Your notes stay out.
      </AppText>
      <TextField
        label="Name on the page"
        hint="Optional"
        placeholder="It is not stored"
        autoCorrect={false}
        maxLength={NAME_MAX_LENGTH}
        value={name}
        onChangeText={setName}
      />
      <RestoreNotice />
      <AsyncButton
        icon="share"
        label="Make the PDF"
        disabled={restoring}
        onPress={() =>
          dispatch(sharePdf(summaryPage(summary, rows, name.trim())))
        }
      />
    </Screen>
  );
}
