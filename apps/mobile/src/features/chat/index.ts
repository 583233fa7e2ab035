export { useLatestMessagesSync } from './hooks/useLatestMessages';
export { ChatScreen } from './screens/ChatScreen';
