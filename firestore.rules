rules_version = '2';

// Clients only read. Every write goes through a Cloud Function, which these rules do not restrict.
// A collection that is not named here is closed to clients.
service cloud.firestore {
  match /databases/{database}/documents {
    // Only verifyCode issues custom tokens.
    function hasVerifiedToken() {
      return request.auth != null && request.auth.token.firebase.sign_in_provider == 'custom';
    }

    // An ID token outlives its deleted account by up to an hour.
    function hasAccount() {
      return hasVerifiedToken()
        && exists(/databases/$(database)/documents/users/$(request.auth.uid));
    }

    function isOwner(userId) {
      return hasAccount() && request.auth.uid == userId;
    }

    function getEntryPath(challengeId) {
      return /databases/$(database)/documents/challenges/$(challengeId)/entries/$(request.auth.uid);
    }

    function hasPaid(challengeId) {
      return hasAccount() && get(getEntryPath(challengeId)).data.state != 'pending_payment';
    }

    function canViewChallenge(challengeId, challenge) {
      return challenge.visibility == 'public'
        || challenge.hostId == request.auth.uid
        || exists(getEntryPath(challengeId))
        || exists(/databases/$(database)/documents/challenges/$(challengeId)/invitees/$(request.auth.uid));
    }

    // After a deletion this read returns no document, which tells the app to sign out.
    match /users/{userId} {
      allow get: if hasVerifiedToken() && request.auth.uid == userId;
    }

    match /challenges/{challengeId} {
      allow get: if hasAccount() && canViewChallenge(challengeId, resource.data);
      allow list: if hasAccount() && resource.data.isListed == true;

      match /entries/{userId} {
        allow get: if isOwner(userId);
      }

      match /participants/{userId} {
        allow read: if hasPaid(challengeId);
      }
    }

    match /{path=**}/entries/{entryId} {
      allow list: if isOwner(resource.data.userId);
    }

    match /challengeStats/{challengeId} {
      allow get: if hasAccount()
        && canViewChallenge(challengeId, get(/databases/$(database)/documents/challenges/$(challengeId)).data);
    }

    // 5 is MIN_PARTICIPANT_COUNT_FOR_ESTIMATE in domain/src/limits.ts.
    match /challengeProgress/{challengeId} {
      allow get: if hasPaid(challengeId)
        && get(/databases/$(database)/documents/challengeStats/$(challengeId)).data.participantCount >= 5;
    }

    match /ledgerEvents/{eventId} {
      allow read: if isOwner(resource.data.userId);
    }
  }
}
