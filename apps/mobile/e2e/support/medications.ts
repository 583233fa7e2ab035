import { v4 as createUuid } from 'uuid';

import { createMedication } from '@/services/api/endpoints/medications';
import type { MedicationFields } from '@/services/api/types';

import { createOwner, type Member } from './server';

export async function addMedication(member: Member, fields: Partial<MedicationFields>) {
  const medication = { id: createUuid(), name: 'Lasix', dailyTimes: ['08:00'], ...fields };
  await createMedication(member.client, member.circleId, medication);
  return medication.id;
}

/** Creates a circle at midday, with Lasix scheduled for 08:00. */
export async function createCircleWithLasix() {
  const owner = await createOwner();
  return { owner, medicationId: await addMedication(owner, { dose: '40 mg' }) };
}
