import { AppState } from 'react-native';
import type { Presence } from '../../types/system';
import { type Observable, observable } from '../../utils/observable';

export function watchPresence(): Observable<Presence> {
  const presence = observable<Presence>('active');
  AppState.addEventListener('change', state =>
    presence.set(
      state === 'active' || state === 'background' ? state : 'inactive',
    ),
  );
  return presence;
}
