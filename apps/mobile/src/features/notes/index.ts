export { NoteSheet } from './components/NoteSheet';
export { NotesSection } from './components/NotesSection';
