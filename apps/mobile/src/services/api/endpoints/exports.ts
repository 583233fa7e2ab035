import type { ApiClient, operations, VisitSummaryRequest } from '../types';

type ExportQuery = operations['export_record']['parameters']['query'];

// A record of several years takes longer than other requests to render and download.
const DOWNLOAD_OPTIONS = { responseType: 'arraybuffer', timeout: 60_000 } as const;

export async function exportRecord(
  client: ApiClient,
  circleId: string,
  params: ExportQuery
): Promise<ArrayBuffer> {
  const path = `/circles/${circleId}/export`;
  return (await client.get<ArrayBuffer>(path, { ...DOWNLOAD_OPTIONS, params })).data;
}

export async function createVisitSummary(
  client: ApiClient,
  circleId: string,
  body: VisitSummaryRequest
): Promise<ArrayBuffer> {
  const path = `/circles/${circleId}/visit-summary`;
  return (await client.post<ArrayBuffer>(path, body, DOWNLOAD_OPTIONS)).data;
}
