import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { useAppSelector } from '../../hooks/useStore';

export function WrongDateNotice(): ReactNode {
  const clockIsWrong = useAppSelector(state => state.sync.clockIsWrong);
  if (!clockIsWrong) return null;
  return (
    <Notice
      tone="accent"
      icon="calendar"
      message="This phone’s date is wrong. Put it right in the phone’s settings, so that your days and weeks add up."
    />
  );
}
