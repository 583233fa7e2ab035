export { CircleHeader } from './components/CircleHeader';
export { CircleProvider, useCircle } from './components/CircleProvider';
export { useCircleMutation } from './hooks/useCircleMutation';
export { useCircles } from './hooks/useCircles';
export { useMembers } from './hooks/useMembers';
export { useOpenCircle } from './hooks/useOpenCircle';
export { CirclesScreen } from './screens/CirclesScreen';
export { CreateCircleScreen } from './screens/CreateCircleScreen';
export { EditPersonScreen } from './screens/EditPersonScreen';
