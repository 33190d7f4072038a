import type { UnknownAction } from '@reduxjs/toolkit';
import { useCallback, useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MaterialFilter } from '@/lib/materialSearch';
import { formatCount } from '@/lib/text';
import { useAppDispatch } from '@/state/hooks';
import type { AppThunk } from '@/state/store';
import { SPACING } from '@/theme/tokens';
import { ModalSheet } from '@/ui/ModalSheet';
import { SearchField } from '@/ui/SearchField';
import { useSheet } from '@/ui/useSheet';

import { MaterialFilterTabs } from './MaterialFilterTabs';
import { MaterialResults, type MaterialSource } from './MaterialResults';

interface MaterialBrowserProps extends MaterialSource {
  initialFilter?: MaterialFilter;
}

/** Search, category tabs and results. */
function MaterialBrowser({ initialFilter = 'all', ...source }: MaterialBrowserProps): ReactNode {
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(initialFilter);
  const deferredQuery = useDeferredValue(query);
  return (
    <>
      <View style={styles.search}>
        <SearchField
          label="Search materials"
          placeholder={`Search ${formatCount(source.index.length, 'material')}`}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <MaterialFilterTabs value={filter} onChange={setFilter} />
      <MaterialResults
        {...source}
        query={deferredQuery}
        filter={filter}
        onFilterChange={setFilter}
      />
    </>
  );
}

interface MaterialBrowserSheetProps extends Omit<MaterialBrowserProps, 'onSelect'> {
  title: string;
  /** Its result is dispatched for the selected material, and the sheet closes. */
  createSelectAction: (materialId: string) => UnknownAction | AppThunk;
}

export function MaterialBrowserSheet({
  title,
  createSelectAction,
  ...source
}: MaterialBrowserSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const sheet = useSheet();
  const { finish } = sheet;
  const handleSelect = useCallback(
    (materialId: string) => {
      dispatch(createSelectAction(materialId));
      finish();
    },
    [dispatch, createSelectAction, finish],
  );

  return (
    <ModalSheet controller={sheet} title={title} hasOwnList>
      <MaterialBrowser {...source} onSelect={handleSelect} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs },
});
