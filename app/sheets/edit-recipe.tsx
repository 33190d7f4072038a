export { EditRecipeSheet as default } from '@/features/recipes/EditRecipeSheet';
