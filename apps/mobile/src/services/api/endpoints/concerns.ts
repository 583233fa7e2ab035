import type {
  ApiClient,
  ConcernDetail,
  ConcernResolution,
  ConcernStatus,
  PageConcernResponse,
} from '../types';

interface ConcernQuery {
  status?: ConcernStatus[];
  observationId?: string[];
  limit?: number;
  cursor?: string | null;
}

export async function listConcerns(
  client: ApiClient,
  circleId: string,
  params: ConcernQuery
): Promise<PageConcernResponse> {
  // The server expects a repeated parameter, not axios's default `status[]`.
  const config = { params, paramsSerializer: { indexes: null } };
  return (await client.get<PageConcernResponse>(`/circles/${circleId}/concerns`, config)).data;
}

export async function getConcern(
  client: ApiClient,
  circleId: string,
  concernId: string
): Promise<ConcernDetail> {
  return (await client.get<ConcernDetail>(`/circles/${circleId}/concerns/${concernId}`)).data;
}

export async function acknowledgeConcerns(
  client: ApiClient,
  circleId: string,
  concernIds: string[]
): Promise<void> {
  await client.post(`/circles/${circleId}/concerns/acknowledge`, { concernIds });
}

export async function resolveConcerns(
  client: ApiClient,
  circleId: string,
  body: ConcernResolution
): Promise<void> {
  await client.post(`/circles/${circleId}/concerns/resolve`, body);
}
