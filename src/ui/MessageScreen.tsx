import type { ComponentProps, ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen, ScreenScrollView } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface MessageScreenProps extends Omit<ComponentProps<typeof EmptyState>, 'children'> {
  header: ComponentProps<typeof ScreenHeader>;
  actionLabel: string;
  onAction: () => void;
}

/** A whole screen that says why there is nothing to show, with one way forward. */
export function MessageScreen({
  header,
  actionLabel,
  onAction,
  ...message
}: MessageScreenProps): ReactNode {
  return (
    <Screen>
      <ScreenScrollView hasBottomInset>
        <ScreenHeader {...header} />
        <EmptyState {...message}>
          <Button label={actionLabel} variant="primary" onPress={onAction} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
