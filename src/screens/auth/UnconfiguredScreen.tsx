import type { ReactNode } from 'react';
import { Explainer } from '../../components/Explainer';
import { Page } from '../../components/Page';

export function UnconfiguredScreen(): ReactNode {
  return (
    <Page>
      <Explainer
        icon="server"
        title="This build has no server"
        message="Set both FIREBASE_API_KEY and FIREBASE_PROJECT_ID in .env, then build again."
      />
    </Page>
  );
}
