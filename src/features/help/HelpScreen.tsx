import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { HeroCard } from '@/ui/Card';
import { Mascot } from '@/ui/Mascot';
import { Screen, ScreenScrollView } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';

import { BIN_ISSUES } from './binIssues';
import { GuideCard } from './GuideCard';
import { openGuide } from './guideLinks';
import { GUIDES } from './guides';
import { SectionChips } from './SectionChips';

/** At a font scale of 1. A narrower card would break its title inside a word. */
const MIN_CARD_WIDTH = 130;
const MAX_ILLUSTRATION_WIDTH = 220;
const MAX_MASCOT_SIZE = 100;

export function HelpScreen(): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const contentWidth = width - 2 * SPACING.gutter;
  const halfWidth = Math.floor((contentWidth - SPACING.gap) / 2);
  const hasTwoColumns = halfWidth >= MIN_CARD_WIDTH * fontScale;
  const cardWidth = hasTwoColumns ? halfWidth : contentWidth;

  return (
    <Screen>
      <ScreenScrollView>
        <ScreenHeader overline="Worm wisdom" title="Help" />
        <HeroCard fill="statusSafe" style={hasTwoColumns ? styles.hero : styles.stackedHero}>
          <View style={[styles.heroText, hasTwoColumns && styles.flexible]}>
            <AppText variant="heading" color="onAccent">
              Happy worms{'\n'}start here
            </AppText>
            <AppText color="onAccent">Short guides, from first bedding to quick rescues.</AppText>
          </View>
          <Mascot expression="happy" size={Math.min(width / 4, MAX_MASCOT_SIZE)} />
        </HeroCard>
        <View style={styles.grid}>
          {GUIDES.map((guide) => (
            <View key={guide.id} style={{ width: cardWidth }}>
              <GuideCard
                guide={guide}
                illustrationWidth={Math.min(cardWidth - SPACING.gap, MAX_ILLUSTRATION_WIDTH)}
                onPress={() => openGuide({ id: guide.id })}
              />
            </View>
          ))}
        </View>
        <SectionChips
          label="Quick fixes"
          sections={BIN_ISSUES}
          onSelect={(section) => openGuide({ id: 'issues', section })}
        />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center' },
  stackedHero: { flexDirection: 'column-reverse' },
  heroText: { gap: SPACING.xs },
  flexible: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap, marginTop: SPACING.xs },
});
