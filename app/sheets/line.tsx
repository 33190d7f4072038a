export { LineEditorSheet as default } from '@/features/lineEditor/LineEditorSheet';
