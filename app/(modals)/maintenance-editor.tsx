export { MaintenanceEditorScreen as default } from '@/features/tools/editor/MaintenanceEditorScreen';
