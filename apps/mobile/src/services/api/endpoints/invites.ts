import type {
  ApiClient,
  CircleResponse,
  InviteCreate,
  InviteResponse,
  PageInviteResponse,
} from '../types';

export async function listInvites(client: ApiClient, circleId: string): Promise<InviteResponse[]> {
  return (await client.get<PageInviteResponse>(`/circles/${circleId}/invites`)).data.items;
}

export async function createInvite(
  client: ApiClient,
  circleId: string,
  body: InviteCreate
): Promise<InviteResponse> {
  return (await client.post<InviteResponse>(`/circles/${circleId}/invites`, body)).data;
}

export async function revokeInvite(
  client: ApiClient,
  circleId: string,
  inviteId: string
): Promise<void> {
  await client.delete(`/circles/${circleId}/invites/${inviteId}`);
}

export async function acceptInvite(client: ApiClient, code: string): Promise<CircleResponse> {
  return (await client.post<CircleResponse>('/invites/accept', { code })).data;
}
