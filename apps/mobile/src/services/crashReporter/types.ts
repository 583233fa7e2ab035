export interface CrashReporter {
  /** Sets the only context that a report carries. */
  setCircleId: (circleId: string | null) => void;
  reportError: (error: Error) => void;
}
