export { RecipeDetailScreen as default } from '@/features/recipes/RecipeDetailScreen';
