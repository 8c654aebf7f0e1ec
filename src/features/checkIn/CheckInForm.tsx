import { type ReactNode, useState } from 'react';
import { AppText } from '../../components/AppText';
import { AsyncButton } from '../../components/AsyncButton';
import { Chips } from '../../components/Chips';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { CHECK_IN_RANGES } from '../../constants/limits';
import { readCount } from '../../domain/typedCount';
import type { CheckInAnswers } from '../../types/records';

const DISCOMFORT = 'Any pain or heaviness?';
const OPTIONS = [
  [false, 'No'],
  [true, 'Yes'],
  [null, 'Skip'],
] as const;

interface Props {
  saved: CheckInAnswers | undefined;
  onSave: (answers: CheckInAnswers) => Promise<void>;
}

export function CheckInForm({ saved, onSave }: Props): ReactNode {
  const [typedLeaks, setTypedLeaks] = useState(String(saved?.leaks ?? ''));
  const [typedPads, setTypedPads] = useState(String(saved?.pads ?? ''));
  const [discomfort, setDiscomfort] = useState(saved?.discomfort ?? null);
  const leaks = readCount(typedLeaks, CHECK_IN_RANGES.leaks);
  const pads = readCount(typedPads, CHECK_IN_RANGES.pads);
  const answers = { leaks: leaks.count, pads: pads.count, discomfort };
  return (
    <>
      <AppText color="softText">
        A rough count will do. Answer one question or all three.
      </AppText>
      <TextField
        label="Leaks in the last 7 days"
        inputMode="numeric"
        value={typedLeaks}
        error={leaks.error}
        onChangeText={setTypedLeaks}
      />
      <TextField
        label="Pads on a usual day"
        inputMode="numeric"
        value={typedPads}
        error={pads.error}
        onChangeText={setTypedPads}
      />
      <AppText variant="tag">{DISCOMFORT}</AppText>
      <Chips
        label={DISCOMFORT}
        options={OPTIONS}
        chosen={discomfort}
        onChoose={setDiscomfort}
      />
      {discomfort && (
        <Notice tone="accent" message="Please tell your prescriber about it." />
      )}
      <AsyncButton
        label="Save check-in"
        disabled={
          Boolean(leaks.error ?? pads.error) ||
          Object.values(answers).every(answer => answer === null)
        }
        onPress={() => onSave(answers)}
      />
    </>
  );
}
