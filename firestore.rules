rules_version = '2';

// Whatever no rule here allows is closed, users/{uid} itself and deletedAccounts included.
service cloud.firestore {
  match /databases/{database}/documents/users/{uid} {
    function isOwner() {
      return request.auth != null && request.auth.uid == uid;
    }

    // The later edit wins. On a tie, only a delete replaces a live copy.
    function wins(next) {
      return resource == null
        || next.updatedAt > resource.data.updatedAt
        || (next.updatedAt == resource.data.updatedAt
          && next.get('deleted', false) == true
          && resource.data.get('deleted', false) == false);
    }

    function mayWrite(next, fields) {
      return isOwner()
        && next.keys().hasOnly(fields.concat(['id', 'userId', 'schema', 'updatedAt', 'syncedAt']))
        && isText(next.id, 128)
        && next.userId == uid
        && next.schema == 1
        && next.updatedAt is timestamp
        && next.syncedAt == request.time
        && wins(next)
        // Her other phone's token outlives the account by up to an hour.
        && !exists(/databases/$(database)/documents/deletedAccounts/$(uid));
    }

    function isText(value, longest) {
      return value is string && value.size() <= longest;
    }

    function isCount(value, most) {
      return value is int && value >= 0 && value <= most;
    }

    // Comparing anything but a number is an error, which refuses the write.
    function isAmount(value, most) {
      return value >= 0 && value <= most;
    }

    // A date that the calendar lacks is an error too.
    function isDay(value) {
      return value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
        && timestamp.date(int(value[0:4]), int(value[5:7]), int(value[8:10])).month() == int(value[5:7]);
    }

    function isProfile(p) {
      return mayWrite(p, ['nickname', 'reminderTime', 'discreetNotifications', 'createdAt'])
        && (p.nickname == null || isText(p.nickname, 40))
        && (p.reminderTime == null || p.reminderTime.matches('([01][0-9]|2[0-3]):[0-5][0-9]'))
        && p.discreetNotifications is bool
        && p.createdAt is timestamp;
    }

    function isDevice(d) {
      return mayWrite(d, ['bleId', 'name', 'serial', 'firmware', 'lastBattery', 'pairedAt', 'state'])
        && isText(d.bleId, 512)
        && isText(d.name, 512)
        && isText(d.serial, 512)
        && isText(d.firmware, 512)
        && isCount(d.lastBattery, 100)
        && d.pairedAt is timestamp
        && d.state in ['paired', 'forgotten'];
    }

    function isRep(r) {
      return r.keys().hasOnly([
          'sessionId', 'index', 'peakDeg', 'holdSec', 'correct', 'fault', 'cueMs', 'baselineDeg',
          'onsetSec', 'lowDeg', 'releaseDeg', 'lapse'
        ])
        && r.sessionId is string
        && isCount(r.index, 19)
        && isAmount(r.peakDeg, 360)
        && isAmount(r.holdSec, 5)
        && r.correct is bool
        && r.fault in ['none', 'bearingDown', 'weakHold', 'tooShort']
        && r.cueMs is number
        && r.baselineDeg is number
        && isAmount(r.get('onsetSec', 0), 2)
        && isAmount(-r.get('lowDeg', 0), 360)
        && isAmount(r.get('releaseDeg', 0), 360)
        && r.get('lapse', 'late') in ['late', 'faded', 'dropped', 'uneven', 'dipped'];
    }

    // A request may evaluate 1,000 expressions, too few for twenty reps.
    function areReps(reps) {
      return reps is list
        && reps.size() <= 20
        && (reps.size() == 0 || (isRep(reps[0]) && isRep(reps[reps.size() - 1])));
    }

    function isSession(s) {
      return mayWrite(s, [
          'deviceId', 'type', 'routine', 'startedAt', 'localDate', 'durationSec', 'repsPlanned', 'repsDone',
          'avgPeakDeg', 'maxPeakDeg', 'bestHoldSec', 'correctPct', 'notes', 'status', 'syncState', 'deleted',
          'reps', 'samples'
        ])
        && isText(s.deviceId, 128)
        && s.type in ['training', 'test']
        && s.routine in ['quick', 'standard', 'test']
        && s.startedAt is timestamp
        && isDay(s.localDate)
        && isCount(s.durationSec, 86400)
        && isCount(s.repsPlanned, 20)
        && isCount(s.repsDone, s.repsPlanned)
        && isAmount(s.avgPeakDeg, 360)
        && isAmount(s.maxPeakDeg, 360)
        && isAmount(s.bestHoldSec, 5)
        && isCount(s.correctPct, 100)
        && isText(s.notes, 500)
        && s.status in ['completed', 'aborted']
        && s.syncState == 'synced'
        && s.deleted == false
        && s.samples is bytes
        && areReps(s.reps);
    }

    match /profile/{id} {
      allow read: if isOwner();
      allow create, update: if id == 'main' && isProfile(request.resource.data);
    }

    match /devices/{id} {
      allow read: if isOwner();
      allow create, update: if request.resource.data.id == id && isDevice(request.resource.data);
    }

    match /sessions/{id} {
      allow read: if isOwner();
      allow create, update: if request.resource.data.id == id
        && (request.resource.data.deleted == true
          ? mayWrite(request.resource.data, ['deleted'])
          : isSession(request.resource.data));
    }
  }
}
