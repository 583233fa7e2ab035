import type { ApiClient, UserResponse, UserUpdate } from '../types';

export async function getProfile(client: ApiClient): Promise<UserResponse> {
  return (await client.get<UserResponse>('/me')).data;
}

export async function updateProfile(client: ApiClient, body: UserUpdate): Promise<UserResponse> {
  return (await client.patch<UserResponse>('/me', body)).data;
}
