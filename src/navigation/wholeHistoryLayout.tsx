import type { ReactElement, ReactNode } from 'react';
import { useAppSelector } from '../hooks/useStore';
import { LoadingScreen } from '../screens/auth/LoadingScreen';

function WholeHistory({ children }: { children: ReactNode }): ReactNode {
  const isPartial = useAppSelector(state => state.records?.isWhole === false);
  return isPartial ? <LoadingScreen /> : children;
}

/** These show nothing older than last week. */
const RECENT_ONLY = ['Tabs', 'Home', 'Learn', 'CheckIn', 'MyPlan'];

/** The app opens on her last weeks. Any other screen waits for the rest, so that none shows a figure from a part. */
export function wholeHistoryLayout({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  return RECENT_ONLY.includes(route.name) ? (
    children
  ) : (
    <WholeHistory>{children}</WholeHistory>
  );
}
