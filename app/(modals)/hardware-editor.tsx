export { HardwareEditorScreen as default } from '@/features/materials/editor/HardwareEditorScreen';
