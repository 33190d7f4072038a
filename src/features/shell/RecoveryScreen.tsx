import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen, ScreenHeader, ScreenScrollView } from '@/ui/Screen';

/** Replaces the routes after a render error. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen>
      <ScreenScrollView hasBottomInset>
        <ScreenHeader overline="Wormwell" title="Sorry" />
        <EmptyState
          expression="worried"
          title="Something went wrong"
          message="That screen could not be shown. Your mix, materials and recipes are untouched."
        >
          <Button label="Try again" variant="primary" onPress={retry} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
