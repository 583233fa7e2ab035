import type {
  ApiClient,
  CircleCreate,
  CircleFields,
  CircleResponse,
  CircleSummary,
  PageCircleSummary,
} from '../types';

export async function listCircles(client: ApiClient): Promise<CircleSummary[]> {
  return (await client.get<PageCircleSummary>('/circles')).data.items;
}

export async function createCircle(client: ApiClient, body: CircleCreate): Promise<CircleResponse> {
  return (await client.post<CircleResponse>('/circles', body)).data;
}

export async function updateCircle(
  client: ApiClient,
  circleId: string,
  body: CircleFields
): Promise<CircleResponse> {
  return (await client.put<CircleResponse>(`/circles/${circleId}`, body)).data;
}
