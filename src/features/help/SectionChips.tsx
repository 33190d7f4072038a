import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';
import { Chip } from '@/ui/Chip';
import { SectionLabel } from '@/ui/labels';

import type { GuideSection } from './guideTypes';

interface SectionChipsProps {
  label: string;
  sections: readonly Pick<GuideSection, 'id' | 'title'>[];
  onSelect: (sectionId: string) => void;
}

export function SectionChips({ label, sections, onSelect }: SectionChipsProps): ReactNode {
  return (
    <View style={styles.container}>
      <SectionLabel>{label}</SectionLabel>
      <View style={styles.chips}>
        {sections.map(({ id, title }) => (
          <Chip
            key={id}
            label={title}
            accessibilityLabel={`${label}: ${title}`}
            onPress={() => onSelect(id)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, marginTop: SPACING.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
