import type { ReactNode } from 'react';
import { StatusMessage } from '../../components/StatusMessage';
import { Screen } from '../../components/Screen';

export function UnconfiguredScreen(): ReactNode {
  return (
    <Screen>
      <StatusMessage
        icon="server"
        title="This build has no server"
        message="Set both FIREBASE_API_KEY and FIREBASE_PROJECT_ID in .env, then build again."
      />
    </Screen>
  );
}
