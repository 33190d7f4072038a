export { ExportSheet as default } from '@/features/export/ExportSheet';
