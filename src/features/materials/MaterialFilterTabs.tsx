import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { MaterialFilter } from '@/lib/materialSearch';
import { SPACING } from '@/theme/tokens';
import { Chip } from '@/ui/Chip';

const FILTER_LABELS: Record<MaterialFilter, string> = {
  all: 'All',
  bedding: 'Bedding',
  food: 'Food scraps',
  additive: 'Additives',
  mineral: 'Minerals',
  garden: 'Garden',
  custom: 'Custom',
};
const FILTERS = Object.keys(FILTER_LABELS) as MaterialFilter[];

interface MaterialFilterTabsProps {
  value: MaterialFilter;
  onChange: (filter: MaterialFilter) => void;
}

export const MaterialFilterTabs = memo(function MaterialFilterTabs({
  value,
  onChange,
}: MaterialFilterTabsProps): ReactNode {
  return (
    <ScrollView
      horizontal
      role="tablist"
      aria-label="Categories"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.tabs}
      contentContainerStyle={styles.content}
    >
      {FILTERS.map((filter) => (
        <Chip
          key={filter}
          role="tab"
          label={FILTER_LABELS[filter]}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  tabs: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 6, paddingHorizontal: SPACING.gutter, paddingVertical: 6 },
});
