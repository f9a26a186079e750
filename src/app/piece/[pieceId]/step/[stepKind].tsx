export { StepEditorScreen as default } from '@/features/bench/step/StepEditorScreen';
