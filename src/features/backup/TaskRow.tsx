import type { ComponentProps, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { useAppTheme } from '@/theme/themes';
import { ListRow } from '@/ui/ListRow';

type TaskRowProps = ComponentProps<typeof ListRow> & { isBusy: boolean };

/** A ListRow that shows a spinner and ignores presses while it is busy. */
export function TaskRow({ isBusy, onPress, ...rowProps }: TaskRowProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        isBusy && <ActivityIndicator aria-label="Working" size={20} color={colors.primaryText} />
      }
      onPress={() => !isBusy && onPress()}
    />
  );
}
