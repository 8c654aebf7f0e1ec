import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { useAppSelector } from '../../hooks/useStore';
import { selectLowLastBattery } from '../../store/selectors';

export function ChargeHint(): ReactNode {
  const battery = useAppSelector(selectLowLastBattery);
  if (battery === null) return null;
  return (
    <Notice
      tone="accent"
      icon="battery-charging"
      message={`Your trainer was at ${battery}% when last heard. It may need charging.`}
    />
  );
}
