import { AppState } from 'react-native';
import type { AppStatus } from '../../types/system';
import { observable, type Writable } from '../../utils/observable';

export function watchAppState(): Writable<AppStatus> {
  const appState = observable<AppStatus>('active');
  AppState.addEventListener('change', state =>
    appState.set(
      state === 'active' || state === 'background' ? state : 'inactive',
    ),
  );
  return appState;
}
