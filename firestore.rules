rules_version = '2';

// Whatever no rule here allows is closed, users/{uid} itself included.
service cloud.firestore {
  match /databases/{database}/documents/deletedAccounts/{uid} {
    allow get: if request.auth != null && request.auth.uid == uid;
  }

  // A receipt names nobody, and only the phone that chose its id knows it.
  match /databases/{database}/documents/deletionReceipts/{receiptId} {
    allow get: if true;
  }

  match /databases/{database}/documents/users/{uid} {
    function isOwner() {
      return request.auth != null && request.auth.uid == uid;
    }

    // Format 1's rules let in any date. One long after its document's arrival counts as that arrival.
    function believed(time) {
      return time > resource.data.syncedAt + duration.value(1, 'd') ? resource.data.syncedAt : time;
    }

    function withCommon(fields) {
      return fields.concat(['id', 'userId', 'schema', 'updatedAt', 'syncedAt']);
    }

    // The later edit wins. A field that the server added can be neither changed nor removed.
    function mayEdit(next, fields) {
      return mayWrite(next)
        && (resource == null
          ? next.keys().hasOnly(withCommon(fields))
          : resource.data.schema == 1
            && next.updatedAt > believed(resource.data.updatedAt)
            && next.diff(resource.data).affectedKeys().hasOnly(withCommon(fields)));
    }

    function mayWrite(next) {
      return isOwner()
        && isText(next.id, 128)
        && next.userId == uid
        && next.schema == 1
        && isTime(next.updatedAt)
        && next.syncedAt == request.time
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

    // A phone's clock may be ahead by up to a day.
    function isTime(value) {
      return value >= timestamp.value(0) && value <= request.time + duration.value(1, 'd');
    }

    // A date that the calendar lacks is an error too. Her zone may add 14 hours.
    function isDay(value) {
      let midnight = timestamp.date(int(value[0:4]), int(value[5:7]), int(value[8:10]));
      return value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
        && midnight.month() == int(value[5:7])
        && value >= '1969-12-31'
        && midnight <= request.time + duration.value(38, 'h');
    }

    // Each setting goes to its own later edit. Format 1 had no stamps, so there updatedAt stands for them.
    function editedAt(p, setting, stamp) {
      return p.get(stamp, setting in p ? p.updatedAt : timestamp.value(0));
    }

    function isLatest(p, setting, stamp) {
      let time = editedAt(p, setting, stamp);
      return isTime(time)
        && (resource == null || follows(
          time,
          believed(editedAt(resource.data, setting, stamp)),
          p.get(setting, null) == resource.data.get(setting, null)
        ));
    }

    function follows(time, earlier, unchanged) {
      return time > earlier || (time == earlier && unchanged);
    }

    function isWhole(value, least, most) {
      return value is int && value >= least && value <= most;
    }

    function isPosition(value) {
      return value in ['lying', 'sitting', 'standing'];
    }

    function isSessionPlan(plan) {
      return isWhole(plan.holds, 1, 20)
        && isWhole(plan.holdSec, 2, 15)
        && isWhole(plan.restSec, 4, 20)
        && isWhole(plan.fastLifts, 0, 20);
    }

    function isPlan(plan) {
      return plan.size() == 8
        && isSessionPlan(plan)
        && isWhole(plan.sessionsPerDay, 1, 6)
        && isPosition(plan.position)
        && (plan.buildToSec == null || isWhole(plan.buildToSec, 2, 15))
        && isWhole(plan.weeks, 1, 52);
    }

    function isCourse(c) {
      return c.size() == 3
        && (c.plan == null || isPlan(c.plan))
        && c.prescribed.keys().concat([c.startedOn]).join('').matches('([0-9]{4}-[0-9]{2}-[0-9]{2})+')
        && c.prescribed.size() <= 1000
        && c.prescribed.values().hasOnly([0, 1, 2, 3, 4, 5, 6]);
    }

    function areTimesOfDay(times) {
      return times.concat(['']).join(' ').matches('(([01][0-9]|2[0-3]):[0-5][0-9] ){1,6}');
    }

    function isProfile(p) {
      return mayEdit(p, [
          'nickname', 'reminderTime', 'discreetNotifications', 'createdAt',
          'nicknameEditedAt', 'reminderEditedAt', 'discreetEditedAt',
          'reminderTimes', 'reminderTimesEditedAt', 'course', 'courseEditedAt'
        ])
        && isLatest(p, 'nickname', 'nicknameEditedAt')
        && isLatest(p, 'reminderTime', 'reminderEditedAt')
        && isLatest(p, 'discreetNotifications', 'discreetEditedAt')
        && isLatest(p, 'reminderTimes', 'reminderTimesEditedAt')
        && isLatest(p, 'course', 'courseEditedAt')
        && (p.nickname == null || isText(p.nickname, 40))
        && (p.reminderTime == null || areTimesOfDay([p.reminderTime]))
        && (!('reminderTimes' in p) || areTimesOfDay(p.reminderTimes))
        && (!('course' in p) || isCourse(p.course))
        && p.discreetNotifications is bool
        && isTime(p.createdAt);
    }

    function isDevice(d) {
      return mayEdit(d, ['bleId', 'name', 'serial', 'firmware', 'lastBattery', 'pairedAt', 'state'])
        && isText(d.bleId, 512)
        && isText(d.name, 512)
        && isText(d.serial, 512)
        && isText(d.firmware, 512)
        && isCount(d.lastBattery, 100)
        && isTime(d.pairedAt)
        && d.state in ['paired', 'forgotten']
        && (resource == null || resource.data.state == 'paired' || d.state == 'forgotten');
    }

    function isRep(r) {
      return r.keys().hasOnly([
          'sessionId', 'index', 'peakDeg', 'holdSec', 'correct', 'fault', 'cueMs', 'baselineDeg',
          'onsetSec', 'lowDeg', 'releaseDeg', 'lapse', 'outcome'
        ])
        && r.sessionId is string
        && isCount(r.index, 19)
        && isAmount(r.peakDeg, 360)
        && isAmount(r.holdSec, 15)
        && r.correct is bool
        && r.fault in ['none', 'bearingDown', 'weakHold', 'tooShort']
        && r.cueMs is number
        && r.baselineDeg is number
        && isAmount(r.get('onsetSec', 0), 2)
        && isAmount(-r.get('lowDeg', 0), 360)
        && isAmount(r.get('releaseDeg', 0), 360)
        && r.get('lapse', 'late') in ['late', 'faded', 'dropped', 'uneven', 'dipped']
        && r.get('outcome', 'late').matches(
          'correct|small|late|faded|dropped|uneven|dipped|slightPush|bearingDown|noLift|stillTense'
        );
    }

    // A request may evaluate 1,000 expressions, which leaves room for one rep.
    function areReps(reps) {
      return reps is list
        && reps.size() <= 20
        && (reps.size() == 0 || isRep(reps[reps.size() - 1]));
    }

    function isFastSet(f, planned) {
      return f.size() == 7
        && isCount(f.lifts, planned)
        && isCount(f.released, f.lifts)
        && isCount(f.pushes, planned)
        && isAmount(f.typicalDeg, 360)
        && f.cueMs is number
        && f.baselineDeg is number
        && f.hadGap is bool;
    }

    function isNewSession(s) {
      return mayEdit(s, [
          'deviceId', 'type', 'routine', 'startedAt', 'localDate', 'durationSec', 'repsPlanned', 'repsDone',
          'avgPeakDeg', 'maxPeakDeg', 'bestHoldSec', 'correctPct', 'notes', 'status', 'syncState', 'deleted',
          'reps', 'samples', 'utcOffsetMin', 'plan', 'position', 'fastSet'
        ])
        && isText(s.deviceId, 128)
        && s.type in ['training', 'test']
        && s.routine in ['quick', 'standard', 'test', 'plan']
        && ('plan' in s ? s.plan.size() == 4 && isSessionPlan(s.plan) : s.routine != 'plan')
        && isPosition(s.get('position', 'lying'))
        && (!('fastSet' in s) || isFastSet(s.fastSet, s.plan.fastLifts))
        && isTime(s.startedAt)
        && isDay(s.localDate)
        && math.abs(s.get('utcOffsetMin', 0)) <= 1440
        && isCount(s.durationSec, 86400)
        && isCount(s.repsPlanned, 20)
        && isCount(s.repsDone, s.repsPlanned)
        && isAmount(s.avgPeakDeg, 360)
        && isAmount(s.maxPeakDeg, 360)
        && isAmount(s.bestHoldSec, 15)
        && isCount(s.correctPct, 100)
        && isText(s.notes, 500)
        && s.status in ['completed', 'aborted']
        && s.syncState == 'synced'
        && s.deleted == false
        && s.samples is bytes
        && s.samples.size() <= 300000
        && areReps(s.reps);
    }

    // A delete is final, and a phone with a damaged copy cannot replace a sound one.
    function isNoteEdit(s) {
      return mayEdit(s, ['notes', 'replacedNote'])
        && isText(s.notes, 500)
        && isText(s.get('replacedNote', ''), 2000);
    }

    // A tombstone has no createdAt, so a delete is final.
    function isCheckIn(c) {
      return mayEdit(c, ['leaks', 'pads', 'discomfort'].concat(resource == null ? ['deleted', 'createdAt', 'localDate'] : []))
        && c.deleted == false
        && isTime(c.createdAt)
        && isDay(c.localDate)
        && (c.leaks == null || isCount(c.leaks, 99))
        && (c.pads == null || isCount(c.pads, 10))
        && (c.discomfort == null || c.discomfort is bool);
    }

    function isTombstone(t) {
      return mayWrite(t) && t.keys().hasOnly(withCommon(['deleted']));
    }

    match /profile/{id} {
      allow read: if isOwner();
      allow create, update: if id == 'main' && isProfile(request.resource.data);
    }

    match /devices/{id} {
      allow read: if isOwner();
      allow create, update: if request.resource.data.id == id && isDevice(request.resource.data);
    }

    match /checkIns/{id} {
      allow read: if isOwner();
      allow create, update: if request.resource.data.id == id
        && (request.resource.data.deleted == true ? isTombstone(request.resource.data) : isCheckIn(request.resource.data));
    }

    match /sessions/{id} {
      allow read: if isOwner();
      allow create, update: if request.resource.data.id == id
        && (request.resource.data.deleted == true
          ? isTombstone(request.resource.data)
          : resource == null ? isNewSession(request.resource.data) : isNoteEdit(request.resource.data));
    }
  }
}
