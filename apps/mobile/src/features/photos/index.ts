export { PhotosSection } from './components/PhotosSection';
export { PhotoScreen } from './screens/PhotoScreen';
