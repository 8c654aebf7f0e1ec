import type { ReactNode } from 'react';
import { Chips } from '../../components/Chips';
import type { Position } from '../../types/records';

const OPTIONS = [
  ['lying', 'Lying'],
  ['sitting', 'Sitting'],
  ['standing', 'Standing'],
] as const;

interface Props {
  chosen: Position;
  onChoose: (position: Position) => void;
}

export function PositionChips(props: Props): ReactNode {
  return <Chips label="Position" options={OPTIONS} {...props} />;
}
