import { router } from 'expo-router';
import { memo, useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { searchRecipes } from '@/lib/recipes';
import type { Recipe } from '@/lib/schemas';
import { useAppSelector } from '@/state/hooks';
import { selectIsDraftUnsaved, selectSortedRecipes } from '@/state/selectors';
import { SPACING } from '@/theme/tokens';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen, ScreenScrollView } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { SearchField } from '@/ui/SearchField';

import { RecipeCard } from './RecipeCard';

function NoRecipes(): ReactNode {
  const hasUnsavedMix = useAppSelector(selectIsDraftUnsaved);
  return (
    <ScreenScrollView>
      <ScreenHeader overline="Your mixes" title="Recipes" />
      <EmptyState
        title="No saved recipes yet."
        message="Found a mix your worms love? Save it here to make it again, print it or share it."
      >
        {hasUnsavedMix ? (
          <Button
            label="Save your current mix"
            variant="primary"
            onPress={() => router.navigate('/sheets/save-recipe')}
          />
        ) : (
          <Button label="Build a mix" variant="primary" onPress={() => router.navigate('/')} />
        )}
      </EmptyState>
    </ScreenScrollView>
  );
}

function renderRecipe({ item }: ListRenderItemInfo<Recipe>): ReactElement {
  return <RecipeCard recipe={item} />;
}

interface RecipeResultsProps {
  query: string;
  onQueryChange: (query: string) => void;
}

const RecipeResults = memo(function RecipeResults({
  query,
  onQueryChange,
}: RecipeResultsProps): ReactNode {
  const recipes = useAppSelector(selectSortedRecipes);
  return (
    <FlatList
      testID="recipe-list"
      data={searchRecipes(recipes, query)}
      renderItem={renderRecipe}
      initialNumToRender={5}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
      ListEmptyComponent={
        <EmptyState
          expression="sleepy"
          title="No recipes match"
          message="Try part of a recipe’s name, or a material that it uses."
        >
          <Button label="Show all recipes" onPress={() => onQueryChange('')} />
        </EmptyState>
      }
    />
  );
});

function RecipeList({ recipeCount }: { recipeCount: number }): ReactNode {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  return (
    <>
      <View style={styles.header}>
        <ScreenHeader overline={`${recipeCount} saved`} title="Recipes" />
        <SearchField label="Search recipes" value={query} onChangeText={setQuery} />
      </View>
      <RecipeResults query={deferredQuery} onQueryChange={setQuery} />
    </>
  );
}

export function RecipeListScreen(): ReactNode {
  const recipeCount = useAppSelector((state) => state.recipes.length);
  return (
    <Screen>{recipeCount === 0 ? <NoRecipes /> : <RecipeList recipeCount={recipeCount} />}</Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
  list: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingTop: 5,
    paddingBottom: SPACING.section,
  },
});
