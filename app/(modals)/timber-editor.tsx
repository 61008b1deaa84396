export { TimberEditorScreen as default } from '@/features/materials/editor/TimberEditorScreen';
