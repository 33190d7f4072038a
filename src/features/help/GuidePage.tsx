import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useAppSelector, useFormatter } from '@/state/hooks';
import { selectMixOptions } from '@/state/selectors';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { BORDER_WIDTH, SPACING } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { HeroCard } from '@/ui/Card';
import { Screen, ScreenScrollView } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';

import { GuideCard } from './GuideCard';
import { getNextGuide, GUIDES } from './guides';
import type { Guide } from './guideTypes';
import { IconBadge } from './IconBadge';
import { SectionChips } from './SectionChips';
import { useSectionScroll } from './useSectionScroll';

interface GuidePageProps {
  guide: Guide;
  initialSectionId?: string;
}

const MAX_ILLUSTRATION_WIDTH = 300;
const NEXT_ILLUSTRATION_WIDTH = 170;
/** A guide with at least this many sections starts with links to them. */
const MIN_LINKED_SECTION_COUNT = 6;

/** The header stays in view, so Back is at hand after a link to a late section. */
export function GuidePage({ guide, initialSectionId }: GuidePageProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const options = { ...useAppSelector(selectMixOptions), isMoistureDensityEnabled: true };
  const heroContentWidth = useWindowDimensions().width - 2 * (SPACING.gutter + SPACING.card);
  const { scrollViewRef, recordSectionOffset, scrollToSection } =
    useSectionScroll(initialSectionId);
  const sections = guide.createSections({ options, formatter });
  const guideNumber = GUIDES.indexOf(guide) + 1;
  const nextGuide = getNextGuide(guide);

  return (
    <Screen>
      <View style={styles.header}>
        <ScreenHeader
          hasBackButton
          overline={`Guide ${guideNumber} of ${GUIDES.length}`}
          title={guide.title}
        />
      </View>
      <ScreenScrollView ref={scrollViewRef} hasBottomInset>
        <HeroCard fill={guide.fill} style={styles.hero}>
          <guide.Illustration width={Math.min(heroContentWidth, MAX_ILLUSTRATION_WIDTH)} />
          <AppText variant="subheading" color="onAccent" maxFontSizeMultiplier={1.5} isCentered>
            {guide.introduction}
          </AppText>
        </HeroCard>
        {sections.length >= MIN_LINKED_SECTION_COUNT && (
          <SectionChips label="Jump to" sections={sections} onSelect={scrollToSection} />
        )}
        {sections.map(({ id, title, icon, content }) => (
          <View
            key={id}
            testID={`guide-section-${id}`}
            onLayout={({ nativeEvent }) => recordSectionOffset(id, nativeEvent.layout.y)}
            style={styles.section}
          >
            <View style={styles.sectionHeading}>
              {icon && <IconBadge icon={icon} fill={guide.fill} />}
              <AppText variant="subheading" role="heading" style={styles.sectionTitle}>
                {title}
              </AppText>
            </View>
            {content}
          </View>
        ))}
        <View style={styles.next}>
          <GuideCard
            guide={nextGuide}
            illustrationWidth={NEXT_ILLUSTRATION_WIDTH}
            overline={guideNumber < GUIDES.length ? 'Next guide' : 'Back to the start'}
            onPress={() => router.replace(`/guide/${nextGuide.id}`)}
          />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    paddingHorizontal: SPACING.gutter,
    paddingBottom: 10,
    borderBottomWidth: BORDER_WIDTH.thin,
    borderColor: colors.outlineVariant,
  },
  hero: { gap: SPACING.xs, marginTop: SPACING.gap },
  section: { gap: 10, paddingTop: 12 },
  sectionHeading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  sectionTitle: { flex: 1 },
  next: { marginTop: SPACING.card },
}));
