import moment from 'moment';

import { getLocalDate } from '@/localization';
import type { DoseOutcome, DoseSlot } from '@/services/api/types';

import {
  buildDoseRow,
  findDecisiveDose,
  findRepeatedDose,
  isGiven,
  listTargetDoses,
  type Dose,
  type DoseTarget,
  type Schedule,
} from './doses';

// Whoever looks at 00:30 must still see, and be able to record, the 22:00 dose.
const CARRY_OVER_HOURS = 6;
const LEAD_TIME_HOURS = 1;

type SlotStatus = DoseOutcome | 'repeated' | 'unrecorded' | 'upcoming';
export type GroupStatus = SlotStatus | 'partlyGiven';

const STATUSES_BY_PRIORITY: SlotStatus[] = [
  'repeated',
  'unrecorded',
  'upcoming',
  'missed',
  'refused',
];

/** The slots of one time of day. */
export interface SlotGroup {
  scheduledAt: string;
  slots: DoseSlot[];
  emptySlots: DoseSlot[];
  doses: Dose[];
  /** In the order of `slots`. */
  slotStatuses: SlotStatus[];
  status: GroupStatus;
  shouldExpand: boolean;
}

interface DoseChecklist {
  slotGroups: SlotGroup[];
  asNeededTargets: DoseTarget[];
  /** Recent doses that belong to none of the above, such as "her evening pills". */
  unmatchedDoses: Dose[];
}

/** Returns undefined if the phone has been offline for longer than `schedule` reaches. */
export function buildDoseChecklist(
  schedule: Schedule,
  now: Date,
  timeZone: string
): DoseChecklist | undefined {
  const today = getLocalDate(now, timeZone);
  const day = schedule.days.find(({ date }) => date === today);
  if (!day) {
    return undefined;
  }
  const carryOverStart = moment(now).subtract(CARRY_OVER_HOURS, 'hours');
  const carriedOverSlots = schedule.days
    .flatMap(({ date, slots }) => (date < today ? slots : []))
    .filter((slot) => carryOverStart.isBefore(slot.scheduledAt));
  const asNeededTargets = day.asNeededMedications.map((medication) => ({ medication }));
  const slots = [...carriedOverSlots, ...day.slots];
  const matchedDoses = new Set(
    [...slots, ...asNeededTargets].flatMap((target) => listTargetDoses(schedule, target))
  );
  const isRecent = ({ observedAt, scheduledAt }: Dose): boolean =>
    getLocalDate(new Date(observedAt), timeZone) === today ||
    carryOverStart.isBefore(scheduledAt ?? observedAt);

  return {
    slotGroups: groupSlots(schedule, slots, now),
    asNeededTargets,
    unmatchedDoses: schedule.doses.filter((dose) => !matchedDoses.has(dose) && isRecent(dose)),
  };
}

function groupSlots(schedule: Schedule, allSlots: DoseSlot[], now: Date): SlotGroup[] {
  const slotTimes = [...new Set(allSlots.map((slot) => slot.scheduledAt))];
  const leadTimeEnd = moment(now).add(LEAD_TIME_HOURS, 'hours');
  const currentSlotTime = slotTimes.filter((slotTime) => leadTimeEnd.isAfter(slotTime)).at(-1);

  return slotTimes.map((scheduledAt) => {
    const slots = allSlots.filter((slot) => slot.scheduledAt === scheduledAt);
    const emptySlots = slots.filter((slot) => listTargetDoses(schedule, slot).length === 0);
    const doses = slots.flatMap((slot) => listTargetDoses(schedule, slot));
    const emptyStatus = moment(now).isBefore(scheduledAt) ? 'upcoming' : 'unrecorded';
    const slotStatuses = slots.map((slot) => findTargetStatus(schedule, slot, now) ?? emptyStatus);
    const status = getGroupStatus(slotStatuses);
    const isDue = emptySlots.length > 0 && scheduledAt === currentSlotTime;
    const shouldExpand = isDue || status === 'repeated' || doses.some((dose) => dose.syncState);
    return { scheduledAt, slots, emptySlots, doses, slotStatuses, status, shouldExpand };
  });
}

function getGroupStatus(slotStatuses: SlotStatus[]): GroupStatus {
  const status = STATUSES_BY_PRIORITY.find((candidate) => slotStatuses.includes(candidate));
  if (!status) {
    return 'given';
  }
  // "Not recorded" or "Missed" beside a dose that was given would invite a second one.
  return status !== 'repeated' && slotStatuses.includes('given') ? 'partlyGiven' : status;
}

/** Returns undefined for an empty slot, and for an as-needed medication not given lately. */
export function findTargetStatus(
  schedule: Schedule,
  target: DoseTarget,
  now: Date
): SlotStatus | undefined {
  const doses = listTargetDoses(schedule, target);
  if (!target.scheduledAt) {
    return findRepeatedDose({ ...schedule, doses }, buildDoseRow(target, 'given', now))?.outcome;
  }
  return doses.filter(isGiven).length > 1 ? 'repeated' : findDecisiveDose(doses)?.outcome;
}
