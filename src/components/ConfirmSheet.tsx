import { type ReactNode, useState } from 'react';
import { Button } from './Button';
import { StatusMessage } from './StatusMessage';
import { Sheet } from './Sheet';
import { Notice } from './Notice';
import { useAsyncAction } from './useAsyncAction';

interface Props {
  question: string;
  consequence: string;
  confirmLabel: string;
  onConfirm: () => Promise<unknown>;
  /** After Cancel, and after `onConfirm` has succeeded. */
  onClose: () => void;
  /** Replaces the question while slow work is under way. */
  busyTitle?: string;
  /** Choices that go with the question. */
  children?: ReactNode;
}

export function Confirmation({
  question,
  consequence,
  confirmLabel,
  onConfirm,
  onClose,
  busyTitle,
  children,
}: Props): ReactNode {
  const { busy, error, run } = useAsyncAction();
  if (busy && busyTitle) {
    return <StatusMessage icon="spinner" title={busyTitle} />;
  }
  return (
    <StatusMessage icon="alert-triangle" title={question} message={consequence}>
      {children}
      <Notice message={error} />
      <Button
        variant="danger"
        label={confirmLabel}
        busy={busy}
        onPress={() => run(() => onConfirm().then(onClose))}
      />
      <Button
        variant="secondary"
        label="Cancel"
        disabled={busy}
        onPress={onClose}
      />
    </StatusMessage>
  );
}

/** Work that has begun cannot be called back, so Android's back button does not close it either. */
export function ConfirmSheet({ onConfirm, ...props }: Props): ReactNode {
  const [begun, setBegun] = useState(false);
  function confirm(): Promise<unknown> {
    setBegun(true);
    return onConfirm().finally(() => setBegun(false));
  }
  return (
    <Sheet label={props.question} onClose={begun ? undefined : props.onClose}>
      <Confirmation {...props} onConfirm={confirm} />
    </Sheet>
  );
}
