import type { ApiClient, SupportRequest } from '../types';

export async function sendSupportRequest(client: ApiClient, body: SupportRequest): Promise<void> {
  await client.post('/support', body);
}

export async function deleteAccount(client: ApiClient): Promise<void> {
  await client.delete('/me');
}
