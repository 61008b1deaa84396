export { WorkEditorScreen as default } from '@/features/works/editor/WorkEditorScreen';
