import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StatusMessage } from '../../components/StatusMessage';
import { errorMessage } from '../../utils/errors';

export function CrashScreen({
  error,
  resetErrorBoundary,
}: FallbackProps): ReactNode {
  return (
    <Screen>
      <StatusMessage
        icon="alert-circle"
        title="Something went wrong"
        message={`That screen could not be shown. Everything you saved is still here. (${errorMessage(error)})`}
      >
        <Button label="Back to Home" onPress={resetErrorBoundary} />
      </StatusMessage>
    </Screen>
  );
}
