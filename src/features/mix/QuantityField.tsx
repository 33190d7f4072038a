import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Unit } from '@/lib/schemas';
import { SPACING } from '@/theme/tokens';
import { FieldMessage, NumberField } from '@/ui/TextField';
import { FieldLabel } from '@/ui/labels';

import { UnitSelect } from './UnitSelect';

interface QuantityFieldProps {
  label: string;
  text: string;
  onChangeText: (text: string) => void;
  unit: Unit;
  onChangeUnit: (unit: Unit) => void;
  units?: readonly Unit[];
  placeholder?: string;
  errorMessage: string | null;
  helperText?: string | null;
}

/** A number with its unit. */
export function QuantityField({
  label,
  text,
  onChangeText,
  unit,
  onChangeUnit,
  units,
  placeholder,
  errorMessage,
  helperText,
}: QuantityFieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <FieldLabel>{label}</FieldLabel>
      <View style={styles.row}>
        <NumberField
          label={label}
          isLabelHidden
          selectTextOnFocus
          placeholder={placeholder}
          value={text}
          onChangeText={onChangeText}
          isInvalid={errorMessage !== null}
          style={styles.number}
        />
        <UnitSelect value={unit} onChange={onChangeUnit} units={units} />
      </View>
      <FieldMessage errorMessage={errorMessage} helperText={helperText} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: 'row', gap: SPACING.sm },
  number: { flex: 1 },
});
