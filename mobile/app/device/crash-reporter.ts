/** Receives unhandled errors and the user id, and no other data about the user. */
export interface CrashReporter {
  recordError: (error: unknown) => void;
  setUserId: (userId: string | null) => void;
}
