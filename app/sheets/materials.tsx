export { MaterialPickerSheet as default } from '@/features/materials/MaterialPickerSheet';
