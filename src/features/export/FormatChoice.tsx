import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';

import { ListCard } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';

import type { RecipeFormat } from './useRecipeOutput';

const FORMAT_OPTIONS = [
  { format: 'pdf', title: 'PDF', description: 'A sheet to print and pin up', icon: FileText },
  { format: 'csv', title: 'CSV', description: 'A table for a spreadsheet', icon: FileSpreadsheet },
] as const;

interface FormatChoiceProps {
  value: RecipeFormat;
  onChange: (format: RecipeFormat) => void;
}

export function FormatChoice({ value, onChange }: FormatChoiceProps): ReactNode {
  return (
    <ListCard role="radiogroup" aria-label="Format">
      {FORMAT_OPTIONS.map(({ format, ...row }) => (
        <ListRow
          key={format}
          {...row}
          isChecked={format === value}
          trailing={
            format === value ? (
              <Icon source={CircleCheck} size={24} color="primaryText" />
            ) : (
              <Icon source={Circle} size={24} color="fieldOutline" />
            )
          }
          onPress={() => onChange(format)}
        />
      ))}
    </ListCard>
  );
}
