export { WorkNoteEditorScreen as default } from '@/features/works/notes/WorkNoteEditorScreen';
