import type { ApiClient, MemberResponse, PageMemberResponse } from '../types';

export async function listMembers(client: ApiClient, circleId: string): Promise<MemberResponse[]> {
  return (await client.get<PageMemberResponse>(`/circles/${circleId}/members`)).data.items;
}
