export { TrendsSection } from './components/TrendsSection';
