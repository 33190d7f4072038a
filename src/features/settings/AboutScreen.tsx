import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BUILT_IN_MATERIALS, SOURCES } from '@/lib/library';
import { SPACING } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { HeroCard } from '@/ui/Card';
import { Mascot } from '@/ui/Mascot';
import { Screen, ScreenScrollView } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';

import { SettingsSection } from './SettingsSection';

function TextRow({ title, text }: { title: string; text: string | null }): ReactNode {
  return (
    <View accessible style={styles.row}>
      <AppText variant="bodyBold">{title}</AppText>
      {text && (
        <AppText variant="small" color="onSurfaceVariant">
          {text}
        </AppText>
      )}
    </View>
  );
}

export function AboutScreen(): ReactNode {
  return (
    <Screen>
      <ScreenScrollView hasBottomInset>
        <ScreenHeader hasBackButton overline="Settings" title="About" />
        <HeroCard fill="statusSafe" style={styles.hero}>
          <View style={styles.heroText}>
            <AppText variant="heading" color="onAccent">
              Wormwell
            </AppText>
            <AppText color="onAccent">Know a mix is worm-safe before it goes in the bin.</AppText>
            <AppText variant="smallBold" color="onAccent">
              Version {Constants.expoConfig?.version}
            </AppText>
          </View>
          <Mascot expression="happy" size={92} />
        </HeroCard>
        <SettingsSection label="Privacy">
          <TextRow
            title="Nothing is collected or shared"
            text="Wormwell has no account, no ads and no analytics, and it never uses the internet. A file leaves the app only when you print, export or back up."
          />
          <TextRow
            title="Where your data is kept"
            text="On this phone. On an iPhone, the phone’s own backup to iCloud or a computer includes app data. On Android, Wormwell is left out of cloud backups. To move to a new phone, use Back up in Settings."
          />
        </SettingsSection>
        <SettingsSection label="Data sources">
          <TextRow
            title="Typical values, not measurements"
            text={`The ${BUILT_IN_MATERIALS.length} built-in materials draw on the sources below. Each material names its source or says “Estimate”. Estimates and cautions are model-labelled: drafted by an AI model, not measured in a lab.`}
          />
          {SOURCES.map(({ id, title, publisher }) => (
            <TextRow key={id} title={title} text={publisher} />
          ))}
        </SettingsSection>
        <SettingsSection label="Credits">
          <TextRow
            title="Type and icons"
            text="Bricolage Grotesque, Nunito Sans and Space Grotesk, under the SIL Open Font License. Lucide icons, under the ISC License."
          />
        </SettingsSection>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center' },
  heroText: { flex: 1, gap: SPACING.xs },
  row: { gap: 2, paddingHorizontal: SPACING.card, paddingVertical: 12 },
});
