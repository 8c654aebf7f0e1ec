import type { ComponentProps, ReactNode } from 'react';
import { Button } from './Button';
import { Notice } from './Notice';
import { useTask } from './useTask';

interface Props extends Omit<
  ComponentProps<typeof Button>,
  'onPress' | 'busy'
> {
  task: () => unknown;
}

/** A button for work that can fail. The reason appears above it. */
export function TaskButton({ task, ...button }: Props): ReactNode {
  const { busy, error, run } = useTask();
  return (
    <>
      <Notice message={error} />
      <Button {...button} busy={busy} onPress={() => run(task)} />
    </>
  );
}
