export { MaterialEditorSheet as default } from '@/features/materials/MaterialEditorSheet';
