import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { UNITS, type ThemeSetting } from '@/lib/schemas';
import { UNIT_SYMBOLS } from '@/lib/units';
import { ChipGroup, type Option } from '@/ui/Chip';
import { Icon } from '@/ui/Icon';
import { ListRow, SwitchRow } from '@/ui/ListRow';
import { Screen, ScreenScrollView } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';

import { CupWeightSetting } from './CupWeightSetting';
import { DataSection } from './DataSection';
import { SettingBlock } from './SettingBlock';
import { SettingsSection } from './SettingsSection';
import { TargetRatioSetting } from './TargetRatioSetting';
import { useSetting } from './useSetting';

const THEME_OPTIONS: Option<ThemeSetting>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];
const UNIT_OPTIONS = UNITS.map((value) => ({ value, label: UNIT_SYMBOLS[value] }));

function ThemeChoice(): ReactNode {
  const [theme, setTheme] = useSetting('theme');
  return (
    <SettingBlock title="Theme">
      <ChipGroup
        accessibilityLabel="Theme"
        options={THEME_OPTIONS}
        value={theme}
        onChange={setTheme}
      />
    </SettingBlock>
  );
}

function DefaultUnitChoice(): ReactNode {
  const [defaultUnit, setDefaultUnit] = useSetting('defaultUnit');
  return (
    <SettingBlock
      title="Default unit"
      description="New amounts start in this unit. Recent materials keep their last one."
    >
      <ChipGroup
        accessibilityLabel="Default unit"
        options={UNIT_OPTIONS}
        value={defaultUnit}
        onChange={setDefaultUnit}
      />
    </SettingBlock>
  );
}

interface SwitchSettingProps {
  name: 'guideEnabled' | 'isHapticsEnabled' | 'isMoistureDensityEnabled';
  title: string;
  description: string;
}

function SwitchSetting({ name, ...text }: SwitchSettingProps): ReactNode {
  const [value, setValue] = useSetting(name);
  return <SwitchRow {...text} value={value} onValueChange={setValue} />;
}

export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <ScreenScrollView>
        <ScreenHeader overline="Make it yours" title="Settings" />
        <SettingsSection label="Look and feel">
          <ThemeChoice />
          <SwitchSetting
            name="guideEnabled"
            title="Guided highlight"
            description="A glow shows the next step: select, amount, add."
          />
          <SwitchSetting
            name="isHapticsEnabled"
            title="Haptics"
            description="A small tap when you add, delete or reach the band."
          />
        </SettingsSection>
        <SettingsSection label="Calculator">
          <TargetRatioSetting />
          <DefaultUnitChoice />
          <SwitchSetting
            name="isMoistureDensityEnabled"
            title="Allow for water and bulk"
            description="Leaves water out of the ratio and gives each material its own cup weight. Turn it off only if you weigh everything dry."
          />
          <CupWeightSetting />
        </SettingsSection>
        <DataSection />
        <SettingsSection label="About">
          <ListRow
            icon={Info}
            title="About Wormwell"
            description="Version, privacy and data sources"
            trailing={<Icon source={ChevronRight} color="onSurfaceVariant" />}
            onPress={() => router.navigate('/about')}
          />
        </SettingsSection>
      </ScreenScrollView>
    </Screen>
  );
}
