export interface Preferences {
  /** The circle that the app opens at launch. */
  lastCircleId: string | null;
  trendRangeDays: 7 | 30 | 90;
  hasAnsweredNotificationPrompt: boolean;
  /** The circles for which this phone shows medication reminders. */
  reminderCircleIds: string[];
}

export const DEFAULT_PREFERENCES: Preferences = {
  lastCircleId: null,
  trendRangeDays: 7,
  hasAnsweredNotificationPrompt: false,
  reminderCircleIds: [],
};
