import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { MessageScreen } from '@/ui/MessageScreen';

/** Replaces the routes after a render error. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <MessageScreen
      header={{ overline: 'Wormwell', title: 'Sorry' }}
      expression="worried"
      title="Something went wrong"
      message="That screen could not be shown. Your mix, materials and recipes are untouched."
      actionLabel="Try again"
      onAction={retry}
    />
  );
}
