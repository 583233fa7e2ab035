import type { ApiClient, CareContactsUpdate, VitalRangesUpdate } from '../types';

export async function updateVitalRanges(
  client: ApiClient,
  circleId: string,
  body: VitalRangesUpdate
): Promise<void> {
  await client.put(`/circles/${circleId}/vital-ranges`, body);
}

export async function updateCareContacts(
  client: ApiClient,
  circleId: string,
  body: CareContactsUpdate
): Promise<void> {
  await client.put(`/circles/${circleId}/care-contacts`, body);
}
