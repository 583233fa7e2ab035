import type { ApiClient, DeviceTokenRegistration, PageNotificationResponse } from '../types';

export async function listNotifications(client: ApiClient): Promise<PageNotificationResponse> {
  return (await client.get<PageNotificationResponse>('/notifications')).data;
}

export async function acknowledgeNotifications(
  client: ApiClient,
  notificationIds: string[]
): Promise<void> {
  await client.post('/notifications/acknowledge', { notificationIds });
}

export async function registerDeviceToken(
  client: ApiClient,
  body: DeviceTokenRegistration
): Promise<void> {
  await client.put('/me/device-token', body);
}
