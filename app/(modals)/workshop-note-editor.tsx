export { WorkshopNoteEditorScreen as default } from '@/features/workshopNotes/WorkshopNoteEditorScreen';
