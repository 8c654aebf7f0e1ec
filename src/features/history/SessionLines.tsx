import type { ReactNode } from 'react';
import { LinePair } from '../../components/LinePair';
import { ROUTINE_LABELS } from '../../constants/labels';
import { peakFigure } from '../../domain/progress/sessionLabels';
import type { SessionOverview } from '../../types/records';
import { formatSessionTime } from '../../utils/dateFormat';

/** The list that it is in gives the year. */
export function SessionLines({
  session,
}: {
  session: SessionOverview;
}): ReactNode {
  const { routine, repsDone, repsPlanned, correctPct, localDate } = session;
  return (
    <>
      <LinePair
        strong
        left={formatSessionTime(session, localDate)}
        right={peakFigure(session).join(' ')}
      />
      <LinePair
        left={`${ROUTINE_LABELS[routine]} · ${repsDone} of ${repsPlanned} reps`}
        right={`${correctPct}% correct`}
      />
    </>
  );
}
