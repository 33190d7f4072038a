import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { UNITS, type Unit } from '@/lib/schemas';
import { UNIT_NAMES, UNIT_SYMBOLS } from '@/lib/units';
import { SPACING } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { ListCard } from '@/ui/Card';
import { Dialog } from '@/ui/Dialog';
import { useFieldStyles } from '@/ui/fieldStyles';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';

interface UnitSelectProps {
  value: Unit;
  onChange: (unit: Unit) => void;
  units?: readonly Unit[];
}

export const UnitSelect = memo(function UnitSelect({
  value,
  onChange,
  units = UNITS,
}: UnitSelectProps): ReactNode {
  const fieldStyles = useFieldStyles();
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(unit: Unit): void {
    setIsOpen(false);
    onChange(unit);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`Unit: ${UNIT_SYMBOLS[value]}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        style={({ pressed }) => [fieldStyles.frame, styles.field, pressed && fieldStyles.pressed]}
      >
        <AppText variant="bodyBold">{UNIT_SYMBOLS[value]}</AppText>
        <Icon source={ChevronDown} size={18} />
      </Pressable>
      {isOpen && (
        <Dialog title="Measure in" onClose={() => setIsOpen(false)}>
          <ListCard role="radiogroup" aria-label="Unit">
            {units.map((unit) => (
              <ListRow
                key={unit}
                title={UNIT_NAMES[unit]}
                color={unit === value ? 'primaryText' : 'onSurface'}
                isChecked={unit === value}
                onPress={() => handleSelect(unit)}
                trailing={
                  <View style={styles.symbol}>
                    {unit === value && <Icon source={Check} color="primaryText" />}
                    <AppText color="onSurfaceVariant">{UNIT_SYMBOLS[unit]}</AppText>
                  </View>
                }
              />
            ))}
          </ListCard>
        </Dialog>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  field: { minWidth: 68, gap: 2, justifyContent: 'space-between', paddingRight: SPACING.sm },
  symbol: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
