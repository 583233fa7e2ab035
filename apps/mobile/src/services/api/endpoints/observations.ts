import type {
  ApiClient,
  EditRequest,
  ObservationDetail,
  operations,
  PageObservationResponse,
  SaveRequest,
  SyncRequest,
  SyncResponse,
  WriteResponse,
} from '../types';

export async function saveObservations(
  client: ApiClient,
  circleId: string,
  body: SaveRequest
): Promise<WriteResponse> {
  return (await client.post<WriteResponse>(`/circles/${circleId}/observations`, body)).data;
}

export async function editObservations(
  client: ApiClient,
  circleId: string,
  body: EditRequest
): Promise<WriteResponse> {
  return (await client.patch<WriteResponse>(`/circles/${circleId}/observations`, body)).data;
}

export async function getObservation(
  client: ApiClient,
  circleId: string,
  observationId: string
): Promise<ObservationDetail> {
  const path = `/circles/${circleId}/observations/${observationId}`;
  return (await client.get<ObservationDetail>(path)).data;
}

export async function deleteObservation(
  client: ApiClient,
  circleId: string,
  observationId: string
): Promise<void> {
  await client.delete(`/circles/${circleId}/observations/${observationId}`);
}

export async function listObservations(
  client: ApiClient,
  circleId: string,
  params: operations['list_observations']['parameters']['query']
): Promise<PageObservationResponse> {
  const path = `/circles/${circleId}/observations`;
  return (await client.get<PageObservationResponse>(path, { params })).data;
}

export async function syncObservations(
  client: ApiClient,
  circleId: string,
  body: SyncRequest
): Promise<SyncResponse> {
  return (await client.post<SyncResponse>(`/circles/${circleId}/observations/sync`, body)).data;
}
