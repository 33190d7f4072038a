import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Info from 'lucide-react-native/icons/info';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { listOptionDifferences } from '@/lib/recipes';
import { formatList } from '@/lib/text';
import { draftCleared } from '@/state/draftSlice';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectMixOptions, selectSourceRecipe } from '@/state/selectors';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { RADIUS, SPACING } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Notice } from '@/ui/Notice';

import { useLeaveDraft } from '../recipes/useLeaveDraft';

/** Names the recipe that the mix came from. Renders nothing for a new mix. */
export function SourceRecipeBanner(): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const recipe = useAppSelector(selectSourceRecipe);
  const options = useAppSelector(selectMixOptions);
  const isDirty = useAppSelector((state) => state.draft.dirty);
  const { requestLeave, prompt } = useLeaveDraft('close', () => dispatch(draftCleared()));
  if (!recipe) return null;

  const differences = listOptionDifferences(recipe, options);
  return (
    <>
      <View style={styles.banner}>
        <Icon
          source={isDirty ? PencilLine : BookmarkCheck}
          color={isDirty ? 'primaryText' : 'onSurface'}
        />
        <View accessible style={styles.text}>
          <AppText variant="bodyBold" numberOfLines={2}>
            {recipe.name}
          </AppText>
          <AppText variant="small" color="onSurfaceVariant">
            {isDirty ? 'Unsaved changes' : 'Saved recipe'}
          </AppText>
        </View>
        <IconButton
          icon={X}
          variant="plain"
          accessibilityLabel="Close recipe"
          onPress={requestLeave}
        />
      </View>
      {differences.length > 0 && (
        <Notice
          tone="info"
          icon={Info}
          text={`This recipe was saved with ${formatList(differences)}. The calculator is using your current settings.`}
        />
      )}
      {prompt}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: SPACING.gap,
    borderRadius: RADIUS.control,
    backgroundColor: colors.pressed,
  },
  text: { flex: 1, paddingVertical: 6 },
}));
