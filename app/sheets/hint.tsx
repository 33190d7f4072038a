export { HintSheet as default } from '@/features/hint/HintSheet';
