import { useState } from 'react';
import { errorMessage } from '../utils/errors';

interface AsyncAction {
  busy: boolean;
  error: string | null;
  run: (work: () => unknown) => Promise<void>;
}

/** Lets a control show that its work is under way, or why it failed. */
export function useAsyncAction(): AsyncAction {
  const [state, setState] = useState<Omit<AsyncAction, 'run'>>({
    busy: false,
    error: null,
  });
  return {
    ...state,
    async run(work) {
      setState({ busy: true, error: null });
      try {
        await work();
        setState({ busy: false, error: null });
      } catch (error) {
        setState({ busy: false, error: errorMessage(error) });
      }
    },
  };
}
