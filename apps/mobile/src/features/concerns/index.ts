export { ConcernRow } from './components/ConcernRow';
export { ContactRow } from './components/ContactRow';
export { NewConcernsListener } from './components/NewConcernsListener';
export { ObservationConcerns } from './components/ObservationConcerns';
export { OpenConcerns } from './components/OpenConcerns';
export { useConcernObservationIds, useUnresolvedConcerns } from './hooks/useConcerns';
export { ConcernDetailScreen } from './screens/ConcernDetailScreen';
export { ConcernsScreen } from './screens/ConcernsScreen';
