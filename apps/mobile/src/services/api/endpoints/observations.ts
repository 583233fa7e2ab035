import type {
  ApiClient,
  EditRequest,
  ObservationDetail,
  SaveRequest,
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
