import { useState, type ReactNode } from 'react';

import { GRAMS_PER_CUP_RANGE } from '@/lib/limits';
import { parseNumber } from '@/lib/parseNumber';
import { getFailureMessage } from '@/lib/result';
import { useServices } from '@/services/ServicesContext';
import { useFormatter } from '@/state/hooks';
import { AppText } from '@/ui/AppText';
import { NumberField } from '@/ui/TextField';

import { SettingBlock } from './SettingBlock';
import { useSetting } from './useSetting';

interface Edit {
  text: string;
  /** Restored while text is invalid, so a valid prefix such as the 120 of 1200 is not kept. */
  originalGrams: number;
}

export function CupWeightSetting(): ReactNode {
  const { locale } = useServices();
  const formatter = useFormatter();
  const [cupGrams, setCupGrams] = useSetting('cupGrams');
  const [isMoistureDensityEnabled] = useSetting('isMoistureDensityEnabled');
  const [edit, setEdit] = useState<Edit | null>(null);
  const errorMessage =
    edit && getFailureMessage(parseNumber(edit.text, GRAMS_PER_CUP_RANGE, locale));

  function handleChange(text: string): void {
    const originalGrams = edit?.originalGrams ?? cupGrams;
    const result = parseNumber(text, GRAMS_PER_CUP_RANGE, locale);
    setEdit({ text, originalGrams });
    setCupGrams(result.isOk ? result.value : originalGrams);
  }

  return (
    <SettingBlock
      title="Cup weight"
      description={
        isMoistureDensityEnabled
          ? 'Applies to custom materials that have no cup weight of their own.'
          : 'Applies to everything that you measure in cups, litres or gallons.'
      }
    >
      <NumberField
        label="Cup weight in grams"
        isLabelHidden
        value={edit?.text ?? formatter.formatNumber(cupGrams)}
        onChangeText={handleChange}
        onEditingEnd={() => setEdit(errorMessage ? edit : null)}
        errorMessage={
          errorMessage && `${errorMessage} Still using ${formatter.formatAmount(cupGrams, 'g')}.`
        }
        trailing={<AppText color="onSurfaceVariant">g per cup</AppText>}
      />
    </SettingBlock>
  );
}
