export { HintMaterialSheet as default } from '@/features/hint/HintMaterialSheet';
