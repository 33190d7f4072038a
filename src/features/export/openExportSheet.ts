import { router } from 'expo-router';

export function openExportSheet(recipeId: string): void {
  router.navigate({ pathname: '/sheets/export', params: { id: recipeId } });
}
