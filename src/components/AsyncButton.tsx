import type { ComponentProps, ReactNode } from 'react';
import { Button } from './Button';
import { Notice } from './Notice';
import { useAsyncAction } from './useAsyncAction';

interface Props extends Omit<
  ComponentProps<typeof Button>,
  'onPress' | 'busy'
> {
  onPress: () => unknown;
}

/** A button for work that can fail. The reason appears above it. */
export function AsyncButton({ onPress, ...button }: Props): ReactNode {
  const { busy, error, run } = useAsyncAction();
  return (
    <>
      <Notice message={error} />
      <Button {...button} busy={busy} onPress={() => run(onPress)} />
    </>
  );
}
