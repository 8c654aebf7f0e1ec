import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useAppDispatch } from '../hooks/useStore';
import { CrashScreen } from '../screens/main/CrashScreen';
import { reportCrash } from '../store/accountThunks';
import { dismissSession } from '../store/userThunks';

/** Resetting builds the navigator afresh, so she lands on Home. */
export function CrashBoundary({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={error => dispatch(reportCrash(error))}
      onReset={() => dispatch(dismissSession())}
    >
      {children}
    </ErrorBoundary>
  );
}
