import type { DoseDay, DoseSlot, MedicationSummary } from '@/services/api/types';

import type { Dose, Schedule } from './doses';

export const TIME_ZONE = 'America/New_York';
export const LASIX: MedicationSummary = { id: 'lasix', name: 'Lasix', dose: '40 mg' };
export const TYLENOL: MedicationSummary = { id: 'tylenol', name: 'Tylenol', dose: '500 mg' };

/** Returns the instant of `time` on a day of June 2026 in `TIME_ZONE`. */
export function getJuneTime(day: number, time: string): string {
  return new Date(`2026-06-${day}T${time}:00-04:00`).toISOString();
}

function buildDay(day: number): DoseDay {
  const buildSlot = (time: string, windowStart: string): DoseSlot => ({
    medication: LASIX,
    scheduledAt: getJuneTime(day, time),
    windowStartsAt: getJuneTime(day, windowStart),
  });
  return {
    date: `2026-06-${day}`,
    slots: [buildSlot('08:00', '03:00'), buildSlot('22:00', '15:00')],
    asNeededMedications: [TYLENOL],
  };
}

/** Lasix at 08:00 and 22:00, and Tylenol as needed, on June 10 and 11. */
export function buildSchedule(...doses: Partial<Dose>[]): Schedule {
  return {
    generatedAt: getJuneTime(10, '07:00'),
    days: [buildDay(10), buildDay(11)],
    doses: doses.map((dose, index) => ({
      observationId: `dose-${index}`,
      medicationId: LASIX.id,
      description: LASIX.name,
      outcome: 'given',
      authorId: 'maria',
      authorName: 'Maria',
      observedAt: getJuneTime(10, '08:05'),
      scheduledAt: getJuneTime(10, '08:00'),
      ...dose,
    })),
  };
}
