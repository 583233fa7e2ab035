export { useDashboardSync } from './hooks/useDashboard';
export { ActivitySummaryScreen } from './screens/ActivitySummaryScreen';
export { DashboardScreen } from './screens/DashboardScreen';
