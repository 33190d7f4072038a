import { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { balanceLine } from '@/lib/balanceLine';
import { MOISTURE_PCT_RANGE } from '@/lib/limits';
import { parseAmount, parseOptionalNumber } from '@/lib/parseNumber';
import { getFailureMessage } from '@/lib/result';
import type { MixLine, Unit } from '@/lib/schemas';
import { calculateBalanceWith, calculateMixTotals, type Balance } from '@/lib/totals';
import { useServices } from '@/services/ServicesContext';
import { useAppSelector, useFormatter } from '@/state/hooks';
import { selectLines, selectMixOptions } from '@/state/selectors';

interface LineFields {
  amountText: string;
  unit: Unit;
  moistureText: string;
}

export interface LineForm {
  fields: LineFields;
  updateFields: (changes: Partial<LineFields>) => void;
  hasEdits: boolean;
  amountError: string | null;
  moistureError: string | null;
  /** The line as edited and the mix's balance with it, or null while a field has an error. */
  preview: { line: MixLine; balance: Balance } | null;
  /** Sets the amount that reaches the target, or sets balanceError. */
  solveAmount: () => void;
  balanceError: string | null;
}

export function useLineForm(line: MixLine): LineForm {
  const { locale } = useServices();
  const formatter = useFormatter();
  const lines = useAppSelector(selectLines);
  const options = useAppSelector(selectMixOptions);
  const initialFields: LineFields = {
    amountText: formatter.formatNumber(line.amount),
    unit: line.unit,
    moistureText: formatter.formatFieldValue(line.moisturePctOverride),
  };
  const [fields, setFields] = useState(initialFields);
  const [balanceError, setBalanceError] = useState<string | null>(null);
  const otherLines = useMemo(
    () =>
      calculateMixTotals(
        lines.filter(({ id }) => id !== line.id),
        options,
      ),
    [lines, line.id, options],
  );

  const amount = parseAmount(fields.amountText, locale);
  const moisturePct = parseOptionalNumber(fields.moistureText, MOISTURE_PCT_RANGE, locale);
  const unsizedLine = moisturePct.isOk && {
    ...line,
    unit: fields.unit,
    moisturePctOverride: moisturePct.value,
  };
  const editedLine = unsizedLine && amount.isOk ? { ...unsizedLine, amount: amount.value } : null;

  function updateFields(changes: Partial<LineFields>): void {
    setFields({ ...fields, ...changes });
    setBalanceError(null);
  }

  function solveAmount(): void {
    if (!unsizedLine) return;
    const result = balanceLine(otherLines, unsizedLine, options);
    if (result.isOk)
      updateFields({
        amountText: formatter.formatNumber(result.value.amount),
        unit: result.value.unit,
      });
    else setBalanceError(result.message);
  }

  return {
    fields,
    updateFields,
    hasEdits: !shallowEqual(fields, initialFields),
    amountError: getFailureMessage(amount),
    moistureError: getFailureMessage(moisturePct),
    preview: editedLine && {
      line: editedLine,
      balance: calculateBalanceWith(otherLines, editedLine, options),
    },
    solveAmount,
    balanceError,
  };
}
