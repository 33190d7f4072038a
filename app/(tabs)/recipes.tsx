export { RecipeListScreen as default } from '@/features/recipes/RecipeListScreen';
