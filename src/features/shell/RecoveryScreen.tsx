import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { MessageScreen } from '@/ui/MessageScreen';

/** Replaces the routes, dialogs and toasts after a render error. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <MessageScreen
      header={{ overline: 'Wormwell', title: 'Sorry' }}
      expression="worried"
      title="Something went wrong"
      message="That screen could not be shown. Your mix, materials and recipes are untouched."
      actionLabel="Try again"
      onAction={() => resetErrorBoundary()}
    />
  );
}
