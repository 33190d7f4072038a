export { SaveRecipeSheet as default } from '@/features/recipes/SaveRecipeSheet';
