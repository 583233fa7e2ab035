import type { ApiClient, ExchangeResponse, ExtractRequest, PageMessageResponse } from '../types';

// The server gives a model 30 seconds.
const EXTRACTION_TIMEOUT_MS = 40_000;

export async function extractMessage(
  client: ApiClient,
  circleId: string,
  body: ExtractRequest
): Promise<ExchangeResponse> {
  const config = { timeout: EXTRACTION_TIMEOUT_MS };
  return (await client.post<ExchangeResponse>(`/circles/${circleId}/extract`, body, config)).data;
}

export async function getExchange(
  client: ApiClient,
  circleId: string,
  messageId: string
): Promise<ExchangeResponse> {
  return (await client.get<ExchangeResponse>(`/circles/${circleId}/messages/${messageId}`)).data;
}

export async function listMessages(
  client: ApiClient,
  circleId: string,
  params: { limit: number; cursor?: string | null }
): Promise<PageMessageResponse> {
  const config = { params };
  return (await client.get<PageMessageResponse>(`/circles/${circleId}/messages`, config)).data;
}

export async function discardMessage(
  client: ApiClient,
  circleId: string,
  messageId: string
): Promise<void> {
  await client.post(`/circles/${circleId}/messages/${messageId}/discard`);
}
