import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MaterialFilter } from '@/lib/materialSearch';
import { formatCount } from '@/lib/text';
import { SPACING } from '@/theme/tokens';
import { SearchField } from '@/ui/SearchField';

import { MaterialFilterTabs } from './MaterialFilterTabs';
import { MaterialResults, type MaterialSource } from './MaterialResults';

/** Search, category tabs and results. */
export function MaterialBrowser(source: MaterialSource): ReactNode {
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<MaterialFilter>('all');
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

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs },
});
