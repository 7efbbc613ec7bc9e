/** The accounts that seed_demo creates. */
export const TEST_LOGINS = {
  paid: { label: 'Paid listener', email: 'paid@example.com' },
  free: { label: 'Free listener', email: 'free@example.com' },
  artist: { label: 'Artist', email: 'artist@example.com' },
  moderator: { label: 'Moderator', email: 'moderator@example.com' },
};
