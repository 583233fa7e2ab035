import type { TrendRangeDays } from '@/services/api/types';

export interface Preferences {
  /** The circle that the app opens at launch. */
  lastCircleId: string | null;
  trendRangeDays: TrendRangeDays;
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
