export { DictationNotice } from './components/DictationNotice';
export { MicButton } from './components/MicButton';
export { useDictation, type Dictation } from './hooks/useDictation';
