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
  }
}
