import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { TARGET_RATIO_RANGE } from '@/lib/limits';
import { DEFAULT_SETTINGS } from '@/lib/schemas';
import { getSafeBand } from '@/lib/status';
import { SPACING } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';

import { PUBLISHED_ADVICE } from '../help/sharedFacts';
import { RatioGauge } from '../mix/RatioGauge';
import { SettingBlock } from './SettingBlock';
import { useSetting } from './useSetting';

const DEFAULT_RATIO = DEFAULT_SETTINGS.targetRatio;

export function TargetRatioSetting(): ReactNode {
  const [targetRatio, setTargetRatio] = useSetting('targetRatio');
  const band = getSafeBand(targetRatio);

  function changeTargetRatio(ratio: number): void {
    setTargetRatio(ratio);
    AccessibilityInfo.announceForAccessibility(`Target ${ratio}`);
  }

  return (
    <SettingBlock
      title="Target ratio"
      description={`${DEFAULT_RATIO} is a cautious choice for worms. ${PUBLISHED_ADVICE}`}
    >
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          accessibilityLabel="Lower the target"
          isDisabled={targetRatio <= TARGET_RATIO_RANGE.min}
          onPress={() => changeTargetRatio(targetRatio - 1)}
        />
        <View accessible style={styles.value}>
          <AppText variant="numberLarge" isCentered>
            {targetRatio} : 1
          </AppText>
          <AppText variant="small" color="onSurfaceVariant" isCentered>
            Worm-safe {band.min}–{band.max}
          </AppText>
        </View>
        <IconButton
          icon={Plus}
          accessibilityLabel="Raise the target"
          isDisabled={targetRatio >= TARGET_RATIO_RANGE.max}
          onPress={() => changeTargetRatio(targetRatio + 1)}
        />
      </View>
      <RatioGauge ratio={null} targetRatio={targetRatio} labelColor="onSurfaceVariant" />
      {targetRatio !== DEFAULT_RATIO && (
        <Button
          label={`Back to ${DEFAULT_RATIO}`}
          variant="link"
          icon={RotateCcw}
          onPress={() => changeTargetRatio(DEFAULT_RATIO)}
        />
      )}
    </SettingBlock>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  value: { flex: 1 },
});
