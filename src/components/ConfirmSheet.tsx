import type { ReactNode } from 'react';
import { Button } from './Button';
import { StatusMessage } from './StatusMessage';
import { Sheet } from './Sheet';
import { AsyncButton } from './AsyncButton';

interface Props {
  question: string;
  consequence: string;
  confirmLabel: string;
  onConfirm: () => Promise<unknown>;
  /** After Cancel, and after `onConfirm` has succeeded. */
  onClose: () => void;
}

export function Confirmation({
  question,
  consequence,
  confirmLabel,
  onConfirm,
  onClose,
}: Props): ReactNode {
  return (
    <StatusMessage icon="alert-triangle" title={question} message={consequence}>
      <AsyncButton
        variant="danger"
        label={confirmLabel}
        onPress={() => onConfirm().then(onClose)}
      />
      <Button variant="secondary" label="Cancel" onPress={onClose} />
    </StatusMessage>
  );
}

export function ConfirmSheet(props: Props): ReactNode {
  return (
    <Sheet label={props.question} onClose={props.onClose}>
      <Confirmation {...props} />
    </Sheet>
  );
}
