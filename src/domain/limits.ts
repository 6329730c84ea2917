/** The server enforces the same values. Lengths are in Unicode code points. */
export const LIMITS = {
  fileCount: 10,
  entryCount: 100,
  guestCount: 3,
  projectCount: 100,
  voteCount: 3,
  roundSeconds: 24 * 60 * 60,
  titleLength: 80,
  problemLength: 1_000,
  entryLength: 2_000,
  bodyLength: 20_000,
  displayNameLength: 40,
} as const;

export const UNDO_WINDOW_MS = 5_000;
