const PASSWORD = 'wayside-dev';

/** Logins that exist only in the emulators. */
export const TEST_ACCOUNTS = {
  traveler: {
    uid: 'test-traveler',
    email: 'traveler@example.com',
    password: PASSWORD,
    displayName: 'Test Traveler',
  },
  friend: {
    uid: 'test-friend',
    email: 'friend@example.com',
    password: PASSWORD,
    displayName: 'Test Friend',
  },
  moderator: {
    uid: 'test-moderator',
    email: 'moderator@example.com',
    password: PASSWORD,
    displayName: 'Test Moderator',
  },
};
