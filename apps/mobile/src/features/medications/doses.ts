import moment from 'moment';

import type {
  Category,
  DoseOutcome,
  DoseSchedule,
  MedicationSummary,
  ObservationFields,
  RecordedDose,
  UserResponse,
} from '@/services/api/types';

export const DOSE_OUTCOMES: DoseOutcome[] = ['given', 'missed', 'refused'];

const ITEMS_BY_OUTCOME: Record<DoseOutcome, { itemCode: string; category: Category }> = {
  given: { itemCode: 'medication_taken', category: 'activity' },
  missed: { itemCode: 'medication_missed', category: 'incident' },
  refused: { itemCode: 'medication_refused', category: 'incident' },
};

// These decide when to mention an earlier dose. They are not safe dosing intervals.
const REPEAT_WINDOW_HOURS = 2;
const AS_NEEDED_REPEAT_WINDOW_HOURS = 8;

export interface Dose extends RecordedDose {
  /** Undefined once the server has the dose. */
  syncState?: 'queued' | 'rejected';
}

export interface Schedule extends DoseSchedule {
  doses: Dose[];
}

/** A slot, or an as-needed medication, which has no `scheduledAt`. */
export interface DoseTarget {
  medication: MedicationSummary;
  scheduledAt?: string;
}

export type DoseFields = Pick<ObservationFields, 'medicationId' | 'scheduledAt' | 'observedAt'>;

function findOutcome(itemCode: string): DoseOutcome | undefined {
  return DOSE_OUTCOMES.find((outcome) => ITEMS_BY_OUTCOME[outcome].itemCode === itemCode);
}

export function isDoseCode(itemCode: string): boolean {
  return findOutcome(itemCode) !== undefined;
}

export function isGiven(dose: Dose): boolean {
  return dose.outcome === 'given';
}

export function buildDoseRow(
  { medication, scheduledAt }: DoseTarget,
  outcome: DoseOutcome,
  now: Date
): Omit<ObservationFields, 'id'> {
  const wasMissedEarlier = outcome === 'missed' && scheduledAt && moment(scheduledAt).isBefore(now);
  return {
    ...ITEMS_BY_OUTCOME[outcome],
    medicationId: medication.id,
    scheduledAt,
    observedAt: wasMissedEarlier ? scheduledAt : now.toISOString(),
  };
}

/** Returns `schedule` with the doses among `rows` that it does not hold yet. */
export function addDoses(
  schedule: Schedule,
  rows: ObservationFields[],
  author: UserResponse,
  syncState?: Dose['syncState']
): Schedule {
  const newDoses = rows.flatMap((row): Dose | [] => {
    const outcome = findOutcome(row.itemCode);
    if (!outcome || schedule.doses.some((dose) => dose.observationId === row.id)) {
      return [];
    }
    return {
      observationId: row.id,
      medicationId: row.medicationId ?? null,
      description: findMedicationName(schedule, row) ?? row.valueText ?? null,
      outcome,
      authorId: author.id,
      authorName: author.displayName ?? '',
      observedAt: row.observedAt,
      scheduledAt: findSlotTime(schedule, row) ?? null,
      syncState,
    };
  });
  const doses = [...newDoses, ...schedule.doses];
  doses.sort((first, second) => moment(second.observedAt).diff(first.observedAt));
  return { ...schedule, doses };
}

function findMedicationName(schedule: Schedule, { medicationId }: DoseFields): string | undefined {
  return schedule.days
    .flatMap((day) => [...day.slots.map((slot) => slot.medication), ...day.asNeededMedications])
    .find((medication) => medication.id === medicationId)?.name;
}

function findSlotTime(schedule: Schedule, row: DoseFields): string | undefined {
  const startedSlots = schedule.days
    .flatMap((day) => day.slots)
    .filter((slot) => slot.medication.id === row.medicationId)
    .filter((slot) => moment(slot.windowStartsAt).isBefore(row.observedAt));
  return row.scheduledAt ?? startedSlots.at(-1)?.scheduledAt;
}

/** Returns the doses of a slot, or all doses of an as-needed medication, newest first. */
export function listTargetDoses(
  schedule: Schedule,
  { medication, scheduledAt }: DoseTarget
): Dose[] {
  return schedule.doses.filter(
    (dose) => dose.medicationId === medication.id && (!scheduledAt || isInSlot(dose, scheduledAt))
  );
}

function isInSlot(dose: Dose, slotTime: string): boolean {
  return dose.scheduledAt !== null && moment(dose.scheduledAt).isSame(slotTime);
}

/** Returns the dose that decides the outcome of `doses`: the newest given one, or the newest. */
export function findDecisiveDose(doses: Dose[]): Dose | undefined {
  return doses.find(isGiven) ?? doses[0];
}

/**
 * Returns a recorded dose that `row` may repeat: one in the same slot, or one given around the same
 * time. A dose without a medication, such as "her evening pills", may be a dose of any.
 */
export function findRepeatedDose(
  schedule: Schedule,
  row: DoseFields & { id?: string }
): Dose | undefined {
  const slotTime = findSlotTime(schedule, row);

  function isRepeated(dose: Dose): boolean {
    const isNearRow = isGivenNear(dose, row.observedAt, REPEAT_WINDOW_HOURS);
    if (!dose.medicationId || !row.medicationId) {
      return isNearRow || (!!slotTime && isGivenNear(dose, slotTime, REPEAT_WINDOW_HOURS));
    }
    if (dose.medicationId !== row.medicationId) {
      return false;
    }
    return slotTime
      ? isNearRow || isInSlot(dose, slotTime)
      : isGivenNear(dose, row.observedAt, AS_NEEDED_REPEAT_WINDOW_HOURS);
  }

  return findDecisiveDose(
    schedule.doses.filter((dose) => dose.observationId !== row.id && isRepeated(dose))
  );
}

function isGivenNear(dose: Dose, instant: string, windowHours: number): boolean {
  return isGiven(dose) && Math.abs(moment(dose.observedAt).diff(instant, 'hours')) < windowHours;
}
