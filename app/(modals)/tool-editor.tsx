export { ToolEditorScreen as default } from '@/features/tools/editor/ToolEditorScreen';
