import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen, ScreenHeader, ScreenScrollView } from '@/ui/Screen';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <ScreenScrollView hasBottomInset>
        <ScreenHeader hasBackButton overline="Wormwell" title="Not found" />
        <EmptyState
          expression="sleepy"
          title="Nothing lives here"
          message="That link does not lead to a page in Wormwell."
        >
          <Button
            label="Go to the calculator"
            variant="primary"
            onPress={() => router.dismissTo('/')}
          />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
