import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { MessageScreen } from '@/ui/MessageScreen';

export function NotFoundScreen(): ReactNode {
  return (
    <MessageScreen
      header={{ overline: 'Wormwell', title: 'Not found', hasBackButton: true }}
      expression="sleepy"
      title="Nothing lives here"
      message="That link does not lead to a page in Wormwell."
      actionLabel="Go to the calculator"
      onAction={() => router.dismissTo('/')}
    />
  );
}
