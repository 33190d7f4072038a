import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CAUTION_RULES, getSortedCautions } from '@/lib/cautions';
import type { Formatter } from '@/lib/formatter';
import { describeSource } from '@/lib/library';
import { formatCnRatio } from '@/lib/lineText';
import { CATEGORY_LABELS, getMaterialTag, type BuiltInMaterial } from '@/lib/materials';
import { useFormatter } from '@/state/hooks';
import { SPACING } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { ListCard } from '@/ui/Card';
import { ModalSheet } from '@/ui/ModalSheet';
import { Notice } from '@/ui/Notice';
import { useSheet } from '@/ui/useSheet';

import { ADVICE_ICONS } from '../mix/adviceIcons';
import { MaterialTagLabel } from './MaterialTagLabel';

interface Fact {
  label: string;
  value: string;
  details: string[];
}

function listFacts(material: BuiltInMaterial, formatter: Formatter): Fact[] {
  const { cnRatioMin, cnRatioMax, sourceIds } = material;
  const cnRatio = formatCnRatio(material, formatter);
  const describeLaterSource = (sourceId: string): string =>
    sourceId === sourceIds.cnRatio && sourceId !== 'estimate'
      ? 'Same source as the C:N ratio'
      : describeSource(sourceId);
  const cupWeight = {
    label: 'One cup weighs',
    value: `${formatter.formatFieldValue(material.gramsPerCup)} g`,
    details: [describeLaterSource(sourceIds.density)],
  };
  if (material.isInert) {
    const details = ['Inert: it adds weight, but no carbon or nitrogen that a bin can use.'];
    return [{ label: 'C:N ratio', value: cnRatio, details }, cupWeight];
  }

  const range =
    cnRatioMin === null
      ? []
      : [
          `Published range ${formatter.formatFieldValue(cnRatioMin)}–${formatter.formatFieldValue(cnRatioMax)}`,
        ];
  return [
    { label: 'C:N ratio', value: cnRatio, details: [...range, describeSource(sourceIds.cnRatio)] },
    {
      label: 'Nitrogen, dry',
      value: `${formatter.formatNumber(material.nitrogenPct)}%`,
      details: [],
    },
    {
      label: 'Water',
      value: `${formatter.formatFieldValue(material.moisturePct)}%`,
      details: [describeLaterSource(sourceIds.moisture)],
    },
    cupWeight,
  ];
}

function FactRow({ label, value, details }: Fact): ReactNode {
  return (
    <View accessible style={styles.fact}>
      <View style={styles.row}>
        <AppText variant="bodyBold" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="number">{value}</AppText>
      </View>
      {details.map((detail) => (
        <AppText key={detail} variant="small" color="onSurfaceVariant">
          {detail}
        </AppText>
      ))}
    </View>
  );
}

/** A built-in material, read-only, with the source of each value. */
export function BuiltInMaterialSheet({ material }: { material: BuiltInMaterial }): ReactNode {
  const formatter = useFormatter();
  const sheet = useSheet();

  function handleCopy(): void {
    sheet.finish(() =>
      router.replace({ pathname: '/sheets/material', params: { copyOf: material.id } }),
    );
  }

  return (
    <ModalSheet
      controller={sheet}
      title={material.name}
      footer={<Button label="Copy as custom" variant="primary" icon={Copy} onPress={handleCopy} />}
    >
      <View style={styles.row}>
        <MaterialTagLabel tag={getMaterialTag(material)} />
        <AppText color="onSurfaceVariant" style={styles.label}>
          {CATEGORY_LABELS[material.category]} · built in, typical values
        </AppText>
      </View>
      {material.note && <Notice tone="info" icon={Info} text={material.note} />}
      {getSortedCautions(material).map((caution) => (
        <Notice
          key={caution}
          tone="warning"
          icon={ADVICE_ICONS[caution]}
          title={CAUTION_RULES[caution].summary}
          text={`This ${CAUTION_RULES[caution].riskAndRemedy}`}
        />
      ))}
      <ListCard>
        {listFacts(material, formatter).map((fact) => (
          <FactRow key={fact.label} {...fact} />
        ))}
      </ListCard>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  fact: { gap: 2, paddingHorizontal: SPACING.card, paddingVertical: 11 },
});
