import type {
  ApiClient,
  MemberResponse,
  MembershipUpdate,
  MemberUpdate,
  PageMemberResponse,
} from '../types';

export async function listMembers(client: ApiClient, circleId: string): Promise<MemberResponse[]> {
  return (await client.get<PageMemberResponse>(`/circles/${circleId}/members`)).data.items;
}

export async function updateMember(
  client: ApiClient,
  circleId: string,
  { userId, ...body }: MemberUpdate & { userId: string }
): Promise<void> {
  await client.patch(`/circles/${circleId}/members/${userId}`, body);
}

export async function removeMember(
  client: ApiClient,
  circleId: string,
  userId: string
): Promise<void> {
  await client.delete(`/circles/${circleId}/members/${userId}`);
}

export async function transferOwnership(
  client: ApiClient,
  circleId: string,
  userId: string
): Promise<void> {
  await client.put(`/circles/${circleId}/owner`, { userId });
}

export async function updateMembership(
  client: ApiClient,
  circleId: string,
  body: MembershipUpdate
): Promise<void> {
  await client.patch(`/circles/${circleId}/membership`, body);
}

export async function leaveCircle(client: ApiClient, circleId: string): Promise<void> {
  await client.delete(`/circles/${circleId}/membership`);
}

export async function deleteCircle(client: ApiClient, circleId: string): Promise<void> {
  await client.delete(`/circles/${circleId}`);
}
