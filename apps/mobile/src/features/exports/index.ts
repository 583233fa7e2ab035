export { VisitSummaryScreen } from './screens/VisitSummaryScreen';
