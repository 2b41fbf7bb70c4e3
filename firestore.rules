rules_version = '2';

// Anything not allowed here is denied. The server uses the Admin SDK and bypasses these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function isDocumentOwner() {
      return isUser(resource.data.userId);
    }

    function changesOnly(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

    function hasExactKeys(data, keys) {
      return data.keys().hasAll(keys) && data.keys().hasOnly(keys);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    // Public catalog. It holds no prices.

    match /catalog/meta {
      allow read;
    }

    match /products/{productId} {
      allow read;
    }

    match /shades/{shadeId} {
      allow read;
    }

    // Documents that their user can change.

    match /users/{userId} {
      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && changesOnly(['displayName', 'pushOptIn'])
        && isText(request.resource.data.displayName, 0, 80)
        && request.resource.data.pushOptIn is bool;
    }

    match /notifications/{notificationId} {
      allow read: if isDocumentOwner();
      allow update: if isDocumentOwner() && changesOnly(['read']) && request.resource.data.read is bool;
    }

    match /templates/{templateId} {
      // Rules cannot iterate over a list, so the app validates each line when it reads one.
      function isValidTemplate(data) {
        return hasExactKeys(data, ['userId', 'name', 'lines', 'sourceOrderId', 'updatedAt'])
          && isUser(data.userId)
          && isText(data.name, 1, 40)
          && data.lines is list && data.lines.size() >= 1 && data.lines.size() <= 250
          && (data.sourceOrderId == null || isText(data.sourceOrderId, 1, 128))
          && data.updatedAt == request.time;
      }

      allow read, delete: if isDocumentOwner();
      allow create: if isValidTemplate(request.resource.data);
      allow update: if isDocumentOwner() && isValidTemplate(request.resource.data);
    }

    // Documents that only the server writes and only their user reads.

    match /{collectionName}/{documentId} {
      allow read: if collectionName in [
        'applications', 'checkouts', 'deletionRequests', 'matchQuotas', 'orders', 'pushMessages', 'shadeMatches'
      ] && isDocumentOwner();
    }

    // Salons.

    match /invitations/{invitationId} {
      allow read: if request.auth != null && (
        resource.data.email == get(/databases/$(database)/documents/users/$(request.auth.uid)).data.email
        || isUser(get(/databases/$(database)/documents/salons/$(resource.data.salonId)).data.ownerUserId)
      );
    }

    match /salons/{salonId} {
      allow get: if request.auth != null && request.auth.uid in resource.data.memberIds;
    }

    // Clients. They belong to a salon. The limits repeat those in contracts/clients.ts.

    match /salons/{salonId} {
      function isApprovedMember() {
        return request.auth != null
          && request.auth.uid in get(/databases/$(database)/documents/salons/$(salonId)).data.memberIds
          && get(/databases/$(database)/documents/users/$(request.auth.uid)).data.proStatus == 'approved';
      }

      function getEditableKeys(kind) {
        return {
          'client': ['name', 'phone', 'email', 'notes', 'moveUpWeeks'],
          'formula': ['text'],
          'visit': ['date', 'service', 'note', 'lines']
        }.get(kind, []);
      }

      function getImmutableKeys(kind) {
        return ['kind', 'salonId', 'clientId', 'createdBy', 'authorName', 'createdAt'].concat({
          'shade': ['shadeCode', 'shadeName', 'photoKey'],
          'conflict': ['targetId', 'overwrittenValues']
        }.get(kind, []));
      }

      // Checks the editable fields that `values` has. The app validates each line when it reads one.
      // `service` is a reserved word, so it needs brackets.
      function hasValidValues(values) {
        let moveUpWeeks = values.get('moveUpWeeks', null);
        let lines = values.get('lines', []);
        return (!('name' in values) || isText(values.name, 1, 80))
          && (!('phone' in values) || isText(values.phone, 0, 40))
          && (!('email' in values) || isText(values.email, 0, 254))
          && (!('notes' in values) || isText(values.notes, 0, 4000))
          && (!('text' in values) || isText(values.text, 1, 4000))
          && (!('date' in values) || values.date.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}'))
          && (!('service' in values) || isText(values['service'], 1, 80))
          && (!('note' in values) || isText(values.note, 0, 4000))
          && (moveUpWeeks == null || (moveUpWeeks is int && moveUpWeeks >= 0 && moveUpWeeks <= 52))
          && lines is list && lines.size() <= 20;
      }

      function isValidNewEntry(data) {
        return hasExactKeys(data, getImmutableKeys(data.kind).concat(getEditableKeys(data.kind)).concat(['updatedAt', 'deletedAt']))
          && data.salonId == salonId
          && isUser(data.createdBy)
          && isText(data.authorName, 0, 80)
          && data.createdAt == request.time
          && data.updatedAt == request.time
          && data.deletedAt == null
          && hasValidValues(data);
      }

      // A deleted entry can only be restored, and a tombstone cannot change at all.
      function isValidEntryUpdate(data) {
        let editableKeys = resource.data.deletedAt == null ? getEditableKeys(data.kind) : [];
        return data.kind != 'tombstone'
          && changesOnly(editableKeys.concat(['updatedAt', 'deletedAt']))
          && data.keys().hasAll(resource.data.keys())
          && data.updatedAt == request.time
          && (data.deletedAt == null || data.deletedAt == request.time)
          && hasValidValues(data);
      }

      match /clients/{clientId} {
        allow read: if isApprovedMember();
        allow create: if isApprovedMember()
          && request.resource.data.kind == 'client'
          && request.resource.data.clientId == clientId
          && isValidNewEntry(request.resource.data);
        allow update: if isApprovedMember() && isValidEntryUpdate(request.resource.data);
      }

      match /clientRecords/{recordId} {
        function isValidShade(data) {
          return isText(data.shadeCode, 1, 24) && isText(data.shadeName, 1, 80) && data.photoKey == null;
        }

        function isValidConflict(data) {
          return isText(data.targetId, 1, 128)
            && data.overwrittenValues.keys().hasOnly(getEditableKeys('client').concat(getEditableKeys('formula')).concat(getEditableKeys('visit')))
            && hasValidValues(data.overwrittenValues);
        }

        function isValidNewRecord(data) {
          return isValidNewEntry(data)
            && recordId != data.clientId
            && get(/databases/$(database)/documents/salons/$(salonId)/clients/$(data.clientId)).data.deletedAt == null
            && (data.kind in ['formula', 'visit']
              || (data.kind == 'shade' && isValidShade(data))
              || (data.kind == 'conflict' && isValidConflict(data)));
        }

        allow read: if isApprovedMember();
        allow create: if isApprovedMember() && isValidNewRecord(request.resource.data);
        allow update: if isApprovedMember() && isValidEntryUpdate(request.resource.data);
      }

      // The last edit that each phone's queue committed, which makes a replay idempotent.
      match /editReceipts/{queueId} {
        allow get: if isApprovedMember();
        allow create, update: if isApprovedMember()
          && hasExactKeys(request.resource.data, ['editId'])
          && isText(request.resource.data.editId, 1, 128);
      }
    }
  }
}
