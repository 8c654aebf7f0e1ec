import { useEffect, useState } from 'react';
import { useAppDispatch } from '../../hooks/useStore';
import { loadSessionContent } from '../../store/userThunks';
import type { ScoredRep, SessionOverview } from '../../types/records';
import type { Sample } from '../../types/training';

/** Either is null if it cannot be read. */
interface SessionContent {
  reps: ScoredRep[] | null;
  samples: Sample[] | null;
}

/** Null while it loads. What could not be read is read again when sync has replaced it. */
export function useSessionContent(
  session: SessionOverview | undefined,
): SessionContent | null {
  const dispatch = useAppDispatch();
  const [content, setContent] = useState<SessionContent | null>(null);
  const isWhole = Boolean(content?.reps && content.samples);
  useEffect(() => {
    if (session && !isWhole) {
      dispatch(loadSessionContent(session)).then(setContent);
    }
  }, [dispatch, session, isWhole]);
  return content;
}
