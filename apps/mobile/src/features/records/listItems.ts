import { groupReadings, type Reading } from '@/features/observations';
import type { ObservationResponse } from '@/services/api/types';

export interface RecordListItem {
  reading: Reading;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

export function buildListItems(observations: ObservationResponse[]): RecordListItem[] {
  return groupReadings(observations).map((reading, index, readings) => ({
    reading,
    isFirstOfDay: readings[index - 1]?.localDate !== reading.localDate,
    isLastOfDay: readings[index + 1]?.localDate !== reading.localDate,
  }));
}
