import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type ListRenderItemInfo } from 'react-native';

import { getMixAdvice } from '@/lib/advice';
import type { Recipe } from '@/lib/schemas';
import { calculateMixTotals, type MeasuredLine } from '@/lib/totals';
import { useAppSelector, useFormatter } from '@/state/hooks';
import { selectRecipe } from '@/state/selectors';
import { Button } from '@/ui/Button';
import { CardSegment } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Screen, ScreenHeader, ScreenScrollView } from '@/ui/Screen';

import { describeLine, LineSummary } from '../mix/LineSummary';
import { MixPage } from '../mix/MixPage';
import { PageScroller } from '../mix/PageScroller';
import { useLineSummaries } from '../mix/useLineSummaries';
import { RecipeActionBar } from './RecipeActionBar';
import { RecipeMenu } from './RecipeMenu';
import { RecipeNotes } from './RecipeNotes';
import { useUpdatedLabel } from './useUpdatedLabel';

/** Calculates with the options that recipe was saved with, not the current settings. */
function RecipeDetail({ recipe, onDeleted }: { recipe: Recipe; onDeleted: () => void }): ReactNode {
  const formatter = useFormatter();
  const updatedLabel = useUpdatedLabel(recipe);
  const totals = useMemo(() => calculateMixTotals(recipe.lines, recipe), [recipe]);
  const getLineSummary = useLineSummaries(totals, recipe);
  const [scroller] = useState(() => new PageScroller());

  function renderLine({ item, index }: ListRenderItemInfo<MeasuredLine>): ReactElement {
    const summary = getLineSummary(item);
    return (
      <CardSegment
        testID="recipe-line"
        accessible
        role="group"
        aria-label={describeLine(summary)}
        isFirst={index === 0}
        isLast={index === recipe.lines.length - 1}
        style={styles.line}
      >
        <LineSummary {...summary} />
      </CardSegment>
    );
  }

  return (
    <MixPage
      totals={totals}
      options={recipe}
      advice={getMixAdvice(totals, recipe, formatter)}
      scroller={scroller}
      header={
        <ScreenHeader
          hasBackButton
          overline={`${updatedLabel} · Target ${recipe.targetRatio}`}
          title={recipe.name}
          actions={<RecipeMenu recipe={recipe} onDeleted={onDeleted} />}
        />
      }
      renderItem={renderLine}
      windowSize={5}
      belowAdvice={<RecipeNotes recipe={recipe} />}
      actionBar={<RecipeActionBar recipe={recipe} />}
    />
  );
}

function MissingRecipe(): ReactNode {
  return (
    <Screen>
      <ScreenScrollView hasBottomInset>
        <ScreenHeader hasBackButton overline="Recipes" title="Not found" />
        <EmptyState
          expression="worried"
          title="This recipe is not here"
          message="It may have been deleted, or saved on another phone."
        >
          <Button
            label="See your recipes"
            variant="primary"
            onPress={() => router.dismissTo('/recipes')}
          />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}

export function RecipeDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const storedRecipe = useAppSelector((state) => selectRecipe(state, id));
  // A recipe deleted here stays on the screen during the back transition.
  const [deletedRecipe, setDeletedRecipe] = useState<Recipe>();
  const recipe = storedRecipe ?? deletedRecipe;
  return recipe ? (
    <RecipeDetail recipe={recipe} onDeleted={() => setDeletedRecipe(recipe)} />
  ) : (
    <MissingRecipe />
  );
}

const styles = StyleSheet.create({ line: { paddingHorizontal: 14 } });
