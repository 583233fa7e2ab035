import { v4 as createUuid } from 'uuid';

import { createMedication } from '@/services/api/endpoints/medications';
import type { MedicationFields } from '@/services/api/types';

import { createOwner, type Member } from './server';

// It is between 12:00 and 13:00 in this zone, whenever the tests run. Etc zones invert the sign.
const hoursBehindUtc = new Date().getUTCHours() - 12;
export const MIDDAY_TIME_ZONE = `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;

export async function addMedication(member: Member, fields: Partial<MedicationFields>) {
  const medication = { id: createUuid(), name: 'Lasix', dailyTimes: ['08:00'], ...fields };
  await createMedication(member.client, member.circleId, medication);
  return medication.id;
}

/** Creates a circle at midday, with Lasix scheduled for 08:00. */
export async function createCircleWithLasix() {
  const owner = await createOwner({ timeZone: MIDDAY_TIME_ZONE });
  return { owner, medicationId: await addMedication(owner, { dose: '40 mg' }) };
}
