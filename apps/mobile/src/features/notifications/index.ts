export { NotificationPermissionNotice } from './components/NotificationPermissionNotice';
export { NotificationPrompt } from './components/NotificationPrompt';
export { useDeviceRegistration } from './hooks/useDeviceRegistration';
export { useNotificationDelivery } from './hooks/useNotificationDelivery';
export { useNotificationPermission } from './hooks/useNotificationPermission';
export { useNotificationTaps } from './hooks/useNotificationTaps';
