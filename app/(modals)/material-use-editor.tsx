export { MaterialUseEditorScreen as default } from '@/features/materialUses/MaterialUseEditorScreen';
