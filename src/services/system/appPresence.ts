import { AppState } from 'react-native';
import type { Presence } from '../../types/system';
import { observable, type Writable } from '../../utils/observable';

export function watchPresence(): Writable<Presence> {
  const presence = observable<Presence>('active');
  AppState.addEventListener('change', state =>
    presence.set(
      state === 'active' || state === 'background' ? state : 'inactive',
    ),
  );
  return presence;
}
