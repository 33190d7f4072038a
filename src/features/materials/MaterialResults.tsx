import Ban from 'lucide-react-native/icons/ban';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { memo, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Material } from '@/lib/materials';
import {
  searchMaterials,
  type MaterialFilter,
  type MaterialIndexEntry,
} from '@/lib/materialSearch';
import { findNeverFeedTopic } from '@/lib/neverFeed';
import { useAppSelector } from '@/state/hooks';
import { selectRecentMaterials } from '@/state/selectors';
import { SPACING } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Mascot } from '@/ui/Mascot';
import { Notice } from '@/ui/Notice';
import { SectionLabel } from '@/ui/labels';

import { MaterialRow } from './MaterialRow';
import { openMaterialEditor } from './openMaterialEditor';

export interface MaterialSource {
  index: readonly MaterialIndexEntry[];
  /** Must keep its identity between renders. */
  onSelect: (materialId: string) => void;
  /** Offers to create a custom material. */
  canCreate?: boolean;
  noResultsMessage: string;
}

interface MaterialResultsProps extends MaterialSource {
  query: string;
  filter: MaterialFilter;
  onFilterChange: (filter: MaterialFilter) => void;
}

interface ResultRow {
  key: string;
  material: Material;
  /** Set on the first row of a labelled section. */
  heading: string | null;
  isFirst: boolean;
  isLast: boolean;
}

const VISIBLE_ROW_COUNT = 8;

function createRows(
  materials: readonly Material[],
  heading: string | null,
  keyPrefix = '',
): ResultRow[] {
  return materials.map((material, index) => ({
    key: keyPrefix + material.id,
    material,
    heading: index === 0 ? heading : null,
    isFirst: index === 0,
    isLast: index === materials.length - 1,
  }));
}

function NoResults({
  index,
  query,
  filter,
  onFilterChange,
  canCreate,
  noResultsMessage,
}: MaterialResultsProps): ReactNode {
  const name = query.trim();
  const hasMatchesElsewhere =
    filter !== 'all' && name !== '' && searchMaterials(index, query, 'all').length > 0;
  const emptyTitle = filter === 'custom' ? 'No custom materials yet' : 'Nothing in this category';
  return (
    <View style={styles.noResults}>
      <View style={styles.mascot}>
        <Mascot expression="sleepy" size={84} />
      </View>
      <AppText variant="subheading" role="heading" isCentered numberOfLines={3}>
        {name === '' ? emptyTitle : `No match for “${name}”`}
      </AppText>
      <AppText color="onSurfaceVariant" isCentered>
        {hasMatchesElsewhere ? 'There are matches in other categories.' : noResultsMessage}
      </AppText>
      {hasMatchesElsewhere && (
        <Button label="Search all materials" onPress={() => onFilterChange('all')} />
      )}
      {canCreate && name !== '' && (
        <Button
          label={`Create “${name}”`}
          variant="primary"
          onPress={() => openMaterialEditor({ name })}
        />
      )}
    </View>
  );
}

export const MaterialResults = memo(function MaterialResults(
  props: MaterialResultsProps,
): ReactNode {
  const { index, query, filter, onSelect, canCreate } = props;
  const insets = useSafeAreaInsets();
  const recentMaterials = useAppSelector(selectRecentMaterials);
  const matches = searchMaterials(index, query, filter);
  const recentMatches =
    query.trim() === '' && filter === 'all'
      ? recentMaterials.filter((material) => matches.includes(material))
      : [];
  const rows = [
    ...createRows(recentMatches, 'Recent', 'recent-'),
    ...createRows(matches, recentMatches.length > 0 ? 'All materials' : null),
  ];
  const neverFeedTopic = findNeverFeedTopic(query);

  function renderRow({ item, index: rowIndex }: ListRenderItemInfo<ResultRow>): ReactElement {
    return (
      <>
        {item.heading && (
          <View style={[styles.heading, rowIndex > 0 && styles.laterHeading]}>
            <SectionLabel>{item.heading}</SectionLabel>
          </View>
        )}
        <MaterialRow
          material={item.material}
          isFirst={item.isFirst}
          isLast={item.isLast}
          onSelect={onSelect}
        />
      </>
    );
  }

  return (
    <FlatList
      // A new search starts at the top, and renders only its first rows before they are painted.
      key={`${filter} ${query}`}
      initialNumToRender={VISIBLE_ROW_COUNT}
      testID="material-list"
      data={rows}
      renderItem={renderRow}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.gutter }]}
      ListHeaderComponent={
        <View style={styles.header}>
          {neverFeedTopic && (
            <Notice
              tone="error"
              icon={Ban}
              title={`${neverFeedTopic.title}: never in a worm bin`}
              text={neverFeedTopic.reason}
            />
          )}
          {canCreate && (
            <Button
              label="New custom material"
              variant="link"
              icon={CirclePlus}
              onPress={() => openMaterialEditor({})}
              style={styles.createButton}
            />
          )}
        </View>
      }
      ListEmptyComponent={neverFeedTopic ? null : <NoResults {...props} />}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter },
  header: { gap: SPACING.xs, paddingBottom: SPACING.xs },
  createButton: { alignSelf: 'flex-start' },
  heading: { paddingBottom: SPACING.sm },
  laterHeading: { paddingTop: SPACING.gutter },
  noResults: { gap: 10, paddingTop: SPACING.sm },
  mascot: { alignItems: 'center' },
});
