import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NITROGEN_PCT_RANGE } from '@/lib/limits';
import {
  ASSUMED_CARBON_PCT,
  deriveNitrogenPct,
  MOISTURE_PRESETS,
  type MaterialForm,
  type ParsedMaterialForm,
} from '@/lib/materialForm';
import { CATEGORY_LABELS, getMaterialTag } from '@/lib/materials';
import { CATEGORIES } from '@/lib/schemas';
import { useAppSelector, useFormatter } from '@/state/hooks';
import { SPACING } from '@/theme/tokens';
import { ListCard } from '@/ui/Card';
import { ChipGroup } from '@/ui/Chip';
import { SwitchRow } from '@/ui/ListRow';
import { NumberField, TextField, type TextFieldProps } from '@/ui/TextField';
import { useColumnStyle } from '@/ui/useColumnStyle';
import { FieldLabel } from '@/ui/labels';

import { MaterialTagLabel } from './MaterialTagLabel';

interface MaterialFieldsProps {
  form: MaterialForm;
  parsedForm: ParsedMaterialForm;
  /** Until then, an empty required field shows no error. */
  hasTriedToSave: boolean;
  onChange: (changes: Partial<MaterialForm>) => void;
}

const CATEGORY_OPTIONS = CATEGORIES.map((value) => ({ value, label: CATEGORY_LABELS[value] }));
const MOISTURE_OPTIONS = MOISTURE_PRESETS.map(({ label, moisturePct }) => ({
  value: String(moisturePct),
  label,
}));
const MIN_COLUMN_WIDTH = 130;

function LabelledGroup({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View>
      <FieldLabel>{label}</FieldLabel>
      {children}
    </View>
  );
}

export function MaterialFields({
  form,
  parsedForm: { errors, cnRatio },
  hasTriedToSave,
  onChange,
}: MaterialFieldsProps): ReactNode {
  const formatter = useFormatter();
  const cupGrams = useAppSelector((state) => state.settings.cupGrams);
  const columnStyle = useColumnStyle(MIN_COLUMN_WIDTH);
  const derivedPct = cnRatio === null ? null : deriveNitrogenPct(cnRatio);
  const derivedText =
    derivedPct !== null && derivedPct <= NITROGEN_PCT_RANGE.max
      ? formatter.formatNumber(derivedPct, derivedPct < 1 ? 3 : 2)
      : null;

  function getFieldProps(
    field: keyof typeof errors,
  ): Pick<TextFieldProps, 'value' | 'onChangeText' | 'errorMessage'> {
    const isUnfilledRequiredField = form[field] === '' && (field === 'name' || field === 'cnRatio');
    return {
      value: form[field],
      onChangeText: (text) => onChange({ [field]: text }),
      errorMessage: isUnfilledRequiredField && !hasTriedToSave ? null : errors[field],
    };
  }

  return (
    <>
      <TextField label="Name" placeholder="Such as “Duck bedding”" {...getFieldProps('name')} />
      <LabelledGroup label="Category">
        <ChipGroup
          accessibilityLabel="Category"
          options={CATEGORY_OPTIONS}
          value={form.category}
          onChange={(category) => onChange({ category })}
        />
      </LabelledGroup>
      {!form.isInert && (
        <>
          <View style={styles.row}>
            <NumberField
              label="C:N ratio"
              placeholder="Such as 30"
              {...getFieldProps('cnRatio')}
              trailing={
                cnRatio !== null && <MaterialTagLabel tag={getMaterialTag({ ...form, cnRatio })} />
              }
              style={columnStyle}
            />
            <NumberField
              label="Nitrogen % (dry)"
              placeholder={derivedText ?? 'Optional'}
              helperText={
                derivedText && form.nitrogenPct === ''
                  ? `${derivedText}% assumes ${ASSUMED_CARBON_PCT}% carbon`
                  : null
              }
              {...getFieldProps('nitrogenPct')}
              style={columnStyle}
            />
          </View>
          <LabelledGroup label="How wet is it?">
            <ChipGroup
              accessibilityLabel="How wet is it?"
              options={MOISTURE_OPTIONS}
              value={form.moisturePct.trim()}
              onChange={(moisturePct) => onChange({ moisturePct })}
            />
          </LabelledGroup>
        </>
      )}
      <View style={styles.row}>
        {!form.isInert && (
          <NumberField
            label="Water %"
            placeholder="Optional"
            helperText={form.moisturePct === '' ? 'Counted as dry if left empty' : null}
            {...getFieldProps('moisturePct')}
            style={columnStyle}
          />
        )}
        <NumberField
          label="Grams per cup"
          placeholder={formatter.formatNumber(cupGrams)}
          helperText="For cups, L and gal"
          {...getFieldProps('gramsPerCup')}
          style={columnStyle}
        />
      </View>
      <ListCard>
        <SwitchRow
          title="Inert"
          description="Like sand or lime: weight, but no carbon or nitrogen"
          value={form.isInert}
          onValueChange={(isInert) => onChange({ isInert })}
        />
      </ListCard>
      <TextField label="Note" placeholder="Optional" multiline {...getFieldProps('note')} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.gap },
});
