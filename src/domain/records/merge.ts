// How each kind of record is joined with the server's copy. firestore.rules keeps the same order.
import { REPLACED_NOTE_MAX_LENGTH } from '../../constants/limits';
import type { Device, Profile, Session } from '../../types/records';
import { laterSettings, withSettingStamps } from './settingStamps';

/** Later than the copy that she edited, however slow this phone's clock is. */
export function editTime(
  now: number,
  previous?: { updatedAt: number },
): number {
  return Math.max(now, (previous?.updatedAt ?? 0) + 1);
}

export function laterCopy<T extends { updatedAt: number }>(
  ours: T,
  theirs: T,
): T {
  return ours.updatedAt > theirs.updatedAt ? ours : theirs;
}

export function mergeProfiles(ours: Profile, theirs: Profile): Profile {
  const later = laterSettings(ours, theirs);
  if (Object.keys(later).length === 0) return theirs;
  return {
    ...withSettingStamps(theirs),
    ...later,
    updatedAt: editTime(ours.updatedAt, theirs),
  };
}

/** A Forget stands, whatever the times say. */
export function mergeDevices(ours: Device, theirs: Device): Device {
  if (theirs.state === 'forgotten') return theirs;
  if (ours.state === 'paired') return laterCopy(ours, theirs);
  return { ...ours, updatedAt: editTime(ours.updatedAt, theirs) };
}

/** The later note stays. If it was written without sight of the other, that text is kept beside it. */
export function mergeSessions(
  ours: Session,
  theirs: Session,
  hasSeen: (text: string) => boolean,
): Session {
  // A note that she never wrote must not win because its session's date was corrected.
  const writtenAt = ({ notes, updatedAt }: Session): number =>
    notes ? updatedAt : 0;
  const { notes } =
    hasSeen(theirs.notes) || writtenAt(ours) > writtenAt(theirs)
      ? ours
      : theirs;
  const unseen = [theirs.replacedNote ?? '', theirs.notes].filter(
    text => !hasSeen(text),
  );
  let kept = '';
  for (const text of [...unseen, ours.replacedNote ?? '', ours.notes]) {
    if (![notes, kept].some(other => other.includes(text.trim()))) {
      kept = `${text.trim()}\n\n${kept}`.trim();
    }
  }
  if (notes === theirs.notes && kept === (theirs.replacedNote ?? '')) {
    return theirs;
  }
  return {
    ...theirs,
    notes,
    replacedNote: kept.slice(0, REPLACED_NOTE_MAX_LENGTH),
    updatedAt: editTime(ours.updatedAt, theirs),
  };
}

/** The first is her trainer; any others are to be forgotten. */
export function pairedByPriority(devices: Device[]): Device[] {
  return devices
    .filter(device => device.state === 'paired')
    .sort((a, b) => b.pairedAt - a.pairedAt || (a.id < b.id ? 1 : -1));
}
