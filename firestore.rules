rules_version = '2';

// The limits repeat the schemas in src/domain. No rule compares a date with the current time,
// because a change made offline may arrive days late.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedInAs(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // An ID token stays valid for up to an hour after its account is deleted.
    function isActiveOwner(uid) {
      return isSignedInAs(uid) && !exists(/databases/$(database)/documents/deletedUsers/$(uid));
    }

    function isInteger(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isEpochMs(value) {
      return value is int && value >= 0;
    }

    function isDate(value) {
      return value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    // The schemas count an emoji as one character and size() as two, so each is replaced first.
    function isText(value, maxLength) {
      return value is string && value.replace('.', 'x').size() <= maxLength;
    }

    function isName(value) {
      return isText(value, 80) && value.trim() != '';
    }

    // Reading an absent field is an error, so the checks of the values make each field required.
    // This check refuses every other field, such as `role` or `plan`.
    function hasOnlyContent(data, contentFields, queryFields) {
      let metadataFields = [
        'type', 'id', 'userId', 'createdAt', 'updatedAt', 'fieldUpdatedAt', 'syncedAt', 'deleted'
      ];
      return data.keys().hasOnly(metadataFields.concat(contentFields).concat(queryFields))
        && data.fieldUpdatedAt.keys().hasOnly(contentFields);
    }

    function hasValidMetadata(data, uid, type, id) {
      return data.type == type
        && data.id == id
        && isId(id)
        && data.userId == uid
        && isEpochMs(data.createdAt)
        && isEpochMs(data.updatedAt)
        // The rules language has no loops, so the values are checked as one string.
        && data.fieldUpdatedAt.values().join('').matches('[0-9]*')
        && data.syncedAt == request.time;
    }

    // A delete is final: a tombstone is never written again.
    function canWrite(uid, type, id) {
      return isActiveOwner(uid)
        && (resource == null || resource.data.deleted == false)
        && hasValidMetadata(request.resource.data, uid, type, id);
    }

    function isTombstone(data, queryFields) {
      return data.deleted == true && hasOnlyContent(data, [], queryFields);
    }

    function isLiveRecord(data, contentFields, queryFields) {
      return data.deleted == false && hasOnlyContent(data, contentFields, queryFields);
    }

    function isUser(data) {
      return isLiveRecord(data, ['email', 'authProvider'], [])
        && (data.email == null || isText(data.email, 320))
        && data.authProvider in ['apple', 'google', 'email'];
    }

    function isSettings(data) {
      let contentFields = [
        'urgentDays', 'notifyAll', 'notifyReminders', 'notifyWarranties', 'notifyOverdueSummary',
        'notifyHour', 'theme', 'language', 'isLanguageChosen', 'timezone', 'aiConsent'
      ];
      return isLiveRecord(data, contentFields, ['nextNotificationAt'])
        && isInteger(data.urgentDays, 1, 60)
        && data.notifyAll is bool
        && data.notifyReminders is bool
        && data.notifyWarranties is bool
        && data.notifyOverdueSummary is bool
        && isInteger(data.notifyHour, 0, 23)
        && data.theme in ['system', 'light', 'dark']
        && data.language in ['sr', 'en']
        && data.isLanguageChosen is bool
        && data.timezone.matches('[A-Za-z0-9/_+:-]{1,64}')
        && data.aiConsent is bool
        // Makes the hourly job recompute the user's next notification.
        && data.nextNotificationAt == request.time;
    }

    function isItem(data, contentFields) {
      return isLiveRecord(data, contentFields.concat(['notes', 'urgentDays']), ['dueDate'])
        && (data.notes == null || isText(data.notes, 2000))
        && (data.urgentDays == null || isInteger(data.urgentDays, 1, 60))
        && (data.dueDate == null || isDate(data.dueDate));
    }

    function isCalendarRule(rule) {
      let maxIntervals = { 'weeks': 520, 'months': 120, 'years': 10 };
      return rule.size() == 3
        && isInteger(rule.interval, 1, maxIntervals[rule.unit])
        && isDate(rule.startDate);
    }

    function hasRepeatingSchedule(data) {
      return data.kind == 'repeating'
        && isInteger(data.intervalDays, 1, 3650)
        && (data.calendarRule == null || isCalendarRule(data.calendarRule))
        && data.dueAt == null;
    }

    function hasOneTimeSchedule(data) {
      return data.kind == 'oneTime'
        && data.intervalDays == null
        && data.calendarRule == null
        && isEpochMs(data.dueAt);
    }

    function isSnooze(snooze) {
      return snooze.size() == 3
        && isDate(snooze.untilDate)
        && isDate(snooze.scheduledDate)
        && (snooze.lastDoneAt == null || isDate(snooze.lastDoneAt));
    }

    function isDoneEntry(entry) {
      return entry.size() == 3
        && (entry.completionId == null || isId(entry.completionId))
        && isDate(entry.doneDate)
        && (entry.occurrenceDate == null || isDate(entry.occurrenceDate));
    }

    function areDoneEntries(entries) {
      let count = entries.size();
      return entries is list
        && count <= 5
        && (count < 1 || isDoneEntry(entries[0]))
        && (count < 2 || isDoneEntry(entries[1]))
        && (count < 3 || isDoneEntry(entries[2]))
        && (count < 4 || isDoneEntry(entries[3]))
        && (count < 5 || isDoneEntry(entries[4]));
    }

    function isReminder(data) {
      let contentFields = [
        'name', 'kind', 'intervalDays', 'calendarRule', 'dueAt', 'lastDoneAt', 'completedAt',
        'completedThrough', 'snooze', 'doneEntries'
      ];
      return isItem(data, contentFields)
        && isName(data.name)
        && (hasRepeatingSchedule(data) || hasOneTimeSchedule(data))
        && (data.lastDoneAt == null || isDate(data.lastDoneAt))
        && (data.completedAt == null || isEpochMs(data.completedAt))
        && (data.completedThrough == null || isDate(data.completedThrough))
        && (data.snooze == null || isSnooze(data.snooze))
        && areDoneEntries(data.doneEntries);
    }

    // The server deletes the object that a replaced key names, so a key must be the item's own.
    function isOwnReceiptKey(key, uid, itemId) {
      let segments = key.split('/');
      return segments[2].matches('[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}[.]jpg')
        && key == uid + '/' + itemId + '/' + segments[2];
    }

    function isPrice(price) {
      return price.size() == 2
        && price.amount is number
        && price.amount >= 0
        && price.amount <= 999999999
        && price.currency.matches('[A-Z]{3}');
    }

    function isWarranty(data) {
      let contentFields = [
        'product', 'store', 'purchaseDate', 'lengthValue', 'lengthUnit', 'receiptKey',
        'serialNumber', 'price'
      ];
      let maxLengths = { 'days': 18250, 'months': 600, 'years': 50 };
      return isItem(data, contentFields)
        && isName(data.product)
        && (data.store == null || isName(data.store))
        && isDate(data.purchaseDate)
        && isInteger(data.lengthValue, 1, maxLengths[data.lengthUnit])
        && (data.receiptKey == null || isOwnReceiptKey(data.receiptKey, data.userId, data.id))
        && (data.serialNumber == null || isName(data.serialNumber))
        && (data.price == null || isPrice(data.price));
    }

    function isCompletion(data) {
      return isLiveRecord(data, ['doneAt', 'doneDate', 'occurrenceDate', 'note'], ['reminderId'])
        && isEpochMs(data.doneAt)
        && isDate(data.doneDate)
        && (data.occurrenceDate == null || isDate(data.occurrenceDate))
        && (data.note == null || isText(data.note, 200));
    }

    // No client may remove a document: other phones learn of a delete from its tombstone.
    // notificationLog and pushRegistrations have no rule, so only the server reaches them.
    match /users/{uid} {
      allow get: if isActiveOwner(uid);
      allow create: if canWrite(uid, 'user', uid) && isUser(request.resource.data);

      match /settings/{id} {
        allow read: if isActiveOwner(uid);
        allow create, update: if id == 'app'
          && canWrite(uid, 'settings', id)
          && isSettings(request.resource.data);
      }

      match /reminders/{id} {
        allow read: if isActiveOwner(uid);
        allow create, update: if canWrite(uid, 'reminder', id)
          && (isTombstone(request.resource.data, []) || isReminder(request.resource.data));
      }

      match /warranties/{id} {
        allow read: if isActiveOwner(uid);
        allow create, update: if canWrite(uid, 'warranty', id)
          && (isTombstone(request.resource.data, []) || isWarranty(request.resource.data));
      }

      match /completions/{id} {
        allow read: if isActiveOwner(uid);
        allow create, update: if canWrite(uid, 'completion', id)
          && isId(request.resource.data.reminderId)
          && (isTombstone(request.resource.data, ['reminderId'])
            || isCompletion(request.resource.data));
      }
    }

    // A phone watches its account's marker, to sign out when another phone deletes the account.
    match /deletedUsers/{uid} {
      allow get: if isSignedInAs(uid);
    }
  }
}
