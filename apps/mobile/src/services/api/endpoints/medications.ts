import type {
  AllergyCreate,
  AllergyResponse,
  ApiClient,
  DoseSchedule,
  MedicationCreate,
  MedicationResponse,
  PageAllergyResponse,
  PageMedicationResponse,
} from '../types';

export async function listMedications(
  client: ApiClient,
  circleId: string
): Promise<MedicationResponse[]> {
  return (await client.get<PageMedicationResponse>(`/circles/${circleId}/medications`)).data.items;
}

export async function createMedication(
  client: ApiClient,
  circleId: string,
  body: MedicationCreate
): Promise<void> {
  await client.post(`/circles/${circleId}/medications`, body);
}

export async function updateMedication(
  client: ApiClient,
  circleId: string,
  { id, ...body }: MedicationCreate
): Promise<void> {
  await client.put(`/circles/${circleId}/medications/${id}`, body);
}

export async function removeMedication(
  client: ApiClient,
  circleId: string,
  medicationId: string
): Promise<void> {
  await client.delete(`/circles/${circleId}/medications/${medicationId}`);
}

export async function listAllergies(
  client: ApiClient,
  circleId: string
): Promise<AllergyResponse[]> {
  return (await client.get<PageAllergyResponse>(`/circles/${circleId}/allergies`)).data.items;
}

export async function createAllergy(
  client: ApiClient,
  circleId: string,
  body: AllergyCreate
): Promise<void> {
  await client.post(`/circles/${circleId}/allergies`, body);
}

export async function deleteAllergy(
  client: ApiClient,
  circleId: string,
  allergyId: string
): Promise<void> {
  await client.delete(`/circles/${circleId}/allergies/${allergyId}`);
}

export async function getDoseSchedule(client: ApiClient, circleId: string): Promise<DoseSchedule> {
  return (await client.get<DoseSchedule>(`/circles/${circleId}/doses`)).data;
}
