import type { ApiClient, SessionResponse, SignInRequest } from '../types';

export async function requestVerificationCode(client: ApiClient, email: string): Promise<void> {
  await client.post('/auth/verification-codes', { email });
}

export async function createSession(
  client: ApiClient,
  body: SignInRequest
): Promise<SessionResponse> {
  return (await client.post<SessionResponse>('/auth/session', body)).data;
}

export async function refreshSession(
  client: ApiClient,
  refreshToken: string
): Promise<SessionResponse> {
  return (await client.post<SessionResponse>('/auth/refresh', { refreshToken })).data;
}

export async function deleteSession(client: ApiClient): Promise<void> {
  await client.delete('/auth/session');
}
