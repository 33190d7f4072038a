import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import type { Decimal } from '@/lib/decimal';
import { NO_VALUE } from '@/lib/formatter';
import type { MixOptions } from '@/lib/schemas';
import { isJustOutsideBand, JUST_OUTSIDE_BAND_TEXT } from '@/lib/status';
import type { MixTotals } from '@/lib/totals';
import { useFormatter } from '@/state/hooks';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { BORDER_WIDTH, RADIUS, SPACING, TEXT_STYLES } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { HeroCard } from '@/ui/Card';
import { Icon } from '@/ui/Icon';

import { RatioGauge } from './RatioGauge';
import { STATUS_APPEARANCES } from './statusAppearance';
import { STATUS_CHIP_HEIGHT, StatusChip } from './StatusChip';
import { StatusMascot } from './StatusMascot';

interface MixSummaryCardProps {
  totals: MixTotals;
  options: MixOptions;
  /** Shows the alert icon, which calls it. */
  onAlertPress?: () => void;
  previewMarker?: ReactNode;
}

const MASCOT_SIZE = 100;
const RATIO_SUFFIX_WIDTH = 30;
const HORIZONTAL_INSET = 2 * (SPACING.gutter + SPACING.card + BORDER_WIDTH.outline);
/** The mean width of a character in the number font, as a fraction of the font size. */
const CHARACTER_WIDTH = 0.58;

/** Long numbers shrink instead of wrapping, so the card has the same height in every state. */
function fitFontSize(characterCount: number, availableWidth: number, maxFontSize: number): number {
  return Math.min(maxFontSize, Math.floor(availableWidth / (characterCount * CHARACTER_WIDTH)));
}

function Readouts({ totals, options, width }: MixSummaryCardProps & { width: number }): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();
  const formatElement = (grams: Decimal): string =>
    totals.ratio === null ? NO_VALUE : formatter.formatShortElementGrams(grams);
  const readouts = [
    { label: 'Carbon', value: formatElement(totals.totalC) },
    { label: 'Nitrogen', value: formatElement(totals.totalN) },
    ...(options.isMoistureDensityEnabled
      ? [{ label: 'Moisture', value: formatter.formatPct(totals.moisturePct) }]
      : []),
  ];
  const scale = Math.min(fontScale, 1.3);
  const longestLength = Math.max(...readouts.map(({ value }) => value.length));
  const columnWidth = width / readouts.length - SPACING.sm;
  const fontSize = fitFontSize(longestLength, columnWidth, TEXT_STYLES.number.fontSize * scale);

  return (
    <View style={styles.readouts}>
      {readouts.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${value}`}
          style={styles.readout}
        >
          <AppText variant="label" color="onAccent" numberOfLines={1} maxFontSizeMultiplier={1.1}>
            {label}
          </AppText>
          <AppText
            variant="number"
            color="onAccent"
            allowFontScaling={false}
            style={{ fontSize, lineHeight: TEXT_STYLES.number.lineHeight * scale }}
          >
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function MixSummaryCard({
  totals,
  options,
  onAlertPress,
  previewMarker,
}: MixSummaryCardProps): ReactNode {
  const styles = useStyles();
  const contentWidth = useWindowDimensions().width - HORIZONTAL_INSET;
  const { ratio, status, measuredLines } = totals;
  const ratioText = useFormatter().formatRatio(ratio);
  const isJustOutside = isJustOutsideBand(ratio, options.targetRatio);
  const ratioWidth = contentWidth - MASCOT_SIZE - RATIO_SUFFIX_WIDTH + SPACING.sm;
  const fontSize = fitFontSize(ratioText.length, ratioWidth, TEXT_STYLES.numberHero.fontSize);

  return (
    <HeroCard testID="summary-card" fill={STATUS_APPEARANCES[status].fill} style={styles.card}>
      <View style={styles.mascot}>
        <StatusMascot status={status} hasAlerts={onAlertPress !== undefined} size={MASCOT_SIZE} />
      </View>
      <AppText
        variant={isJustOutside ? 'tag' : 'label'}
        color="onAccent"
        maxFontSizeMultiplier={1.1}
      >
        {isJustOutside ? JUST_OUTSIDE_BAND_TEXT : 'Carbon : Nitrogen'}
      </AppText>
      <View accessible role="group" aria-label={`Ratio ${ratioText}`} style={styles.ratioRow}>
        <AppText variant="numberHero" color="onAccent" style={{ fontSize }}>
          {ratioText}
        </AppText>
        {ratio !== null && (
          <AppText variant="numberLarge" color="onAccent" allowFontScaling={false}>
            : 1
          </AppText>
        )}
      </View>
      <View style={styles.statusRow}>
        <StatusChip status={status} lineCount={measuredLines.length} />
        {onAlertPress && (
          <Pressable
            role="button"
            aria-label="Show alerts"
            hitSlop={9}
            onPress={onAlertPress}
            style={({ pressed }) => [styles.alertButton, pressed && styles.pressed]}
          >
            <Icon source={TriangleAlert} size={16} color="onAccent" />
          </Pressable>
        )}
      </View>
      <RatioGauge ratio={ratio?.toNumber() ?? null} targetRatio={options.targetRatio}>
        {previewMarker}
      </RatioGauge>
      <Readouts totals={totals} options={options} width={contentWidth} />
    </HeroCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0, paddingTop: 14, paddingBottom: 11 },
  mascot: { position: 'absolute', top: 4, right: 12 },
  ratioRow: { height: 66, flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  statusRow: {
    height: STATUS_CHIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
    marginBottom: 6,
  },
  alertButton: {
    width: STATUS_CHIP_HEIGHT,
    height: STATUS_CHIP_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: BORDER_WIDTH.outline,
    borderColor: colors.onAccent,
    backgroundColor: colors.highlight,
  },
  pressed: { opacity: 0.75 },

  readouts: {
    flexDirection: 'row',
    marginTop: SPACING.xs,
    paddingTop: 7,
    borderTopWidth: BORDER_WIDTH.thin,
    borderTopColor: colors.accentDivider,
  },
  readout: { flex: 1 },
}));
