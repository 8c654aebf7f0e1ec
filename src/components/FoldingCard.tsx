import { type ReactNode, useState } from 'react';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Row';

interface Props {
  title: string;
  startsOpen?: boolean;
  children: ReactNode;
}

export function FoldingCard({
  title,
  startsOpen = false,
  children,
}: Props): ReactNode {
  const [open, setOpen] = useState(startsOpen);
  return (
    <Card ofRows>
      <Row
        label={title}
        aria-expanded={open}
        mark={<Icon name={open ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => setOpen(!open)}
      />
      {open && children}
    </Card>
  );
}
