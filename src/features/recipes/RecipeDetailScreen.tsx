import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type ListRenderItemInfo } from 'react-native';

import { getMixAdvice } from '@/lib/advice';
import type { Decimal } from '@/lib/decimal';
import type { MixLine, Recipe } from '@/lib/schemas';
import { calculateMixTotals } from '@/lib/totals';
import { useAppSelector, useFormatter } from '@/state/hooks';
import { selectRecipe } from '@/state/selectors';
import { CardSegment } from '@/ui/Card';
import { MessageScreen } from '@/ui/MessageScreen';
import { ScreenHeader } from '@/ui/ScreenHeader';

import { describeLine, LineSummary } from '../mix/LineSummary';
import { MixPage } from '../mix/MixPage';
import { PageScroller } from '../mix/PageScroller';
import { useLineSummary } from '../mix/useLineSummary';
import { RecipeActionBar } from './RecipeActionBar';
import { RecipeMenu } from './RecipeMenu';
import { RecipeNotes } from './RecipeNotes';
import { useUpdatedLabel } from './useUpdatedLabel';

interface RecipeLineProps {
  recipe: Recipe;
  line: MixLine;
  totalGrams: Decimal;
}

function RecipeLine({ recipe, line, totalGrams }: RecipeLineProps): ReactNode {
  const summary = useLineSummary(line, totalGrams, recipe);
  return (
    <CardSegment
      testID="recipe-line"
      accessible
      role="group"
      aria-label={describeLine(summary)}
      isFirst={line === recipe.lines[0]}
      isLast={line === recipe.lines.at(-1)}
      style={styles.line}
    >
      <LineSummary {...summary} />
    </CardSegment>
  );
}

/** Calculates with the options that recipe was saved with, not the current settings. */
function RecipeDetail({ recipe, onDeleted }: { recipe: Recipe; onDeleted: () => void }): ReactNode {
  const formatter = useFormatter();
  const updatedLabel = useUpdatedLabel(recipe);
  const totals = useMemo(() => calculateMixTotals(recipe.lines, recipe), [recipe]);

  const [scroller] = useState(() => new PageScroller());

  function renderLine({ item }: ListRenderItemInfo<MixLine>): ReactElement {
    return <RecipeLine recipe={recipe} line={item} totalGrams={totals.totalGrams} />;
  }

  return (
    <MixPage
      lines={recipe.lines}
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
    <MessageScreen
      header={{ overline: 'Recipes', title: 'Not found', hasBackButton: true }}
      expression="worried"
      title="This recipe is not here"
      message="It may have been deleted, or saved on another phone."
      actionLabel="See your recipes"
      onAction={() => router.dismissTo('/recipes')}
    />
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
