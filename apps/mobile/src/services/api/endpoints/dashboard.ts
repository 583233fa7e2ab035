import type { ActivityResponse, ApiClient, DashboardResponse, TrendRangeDays } from '../types';

export async function getDashboard(
  client: ApiClient,
  circleId: string,
  rangeDays: TrendRangeDays
): Promise<DashboardResponse> {
  const params = { rangeDays };
  return (await client.get<DashboardResponse>(`/circles/${circleId}/dashboard`, { params })).data;
}

export async function getActivity(client: ApiClient, circleId: string): Promise<ActivityResponse> {
  return (await client.get<ActivityResponse>(`/circles/${circleId}/activity`)).data;
}

export async function markActivitySeen(
  client: ApiClient,
  circleId: string,
  seenUntil: string
): Promise<void> {
  await client.put(`/circles/${circleId}/activity/seen`, { seenUntil });
}
