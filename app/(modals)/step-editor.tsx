export { StepEditorScreen as default } from '@/features/steps/StepEditorScreen';
