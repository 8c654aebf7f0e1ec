import type { ReactNode } from 'react';
import { Button } from './Button';
import { Explainer } from './Explainer';
import { Sheet } from './Sheet';
import { TaskButton } from './TaskButton';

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
    <Explainer icon="alert-triangle" title={question} message={consequence}>
      <TaskButton
        kind="danger"
        label={confirmLabel}
        task={() => onConfirm().then(onClose)}
      />
      <Button kind="plain" label="Cancel" onPress={onClose} />
    </Explainer>
  );
}

export function ConfirmSheet(props: Props): ReactNode {
  return (
    <Sheet label={props.question} onClose={props.onClose}>
      <Confirmation {...props} />
    </Sheet>
  );
}
