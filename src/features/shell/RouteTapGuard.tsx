import { usePathname, useSegments } from 'expo-router';
import type { ReactNode } from 'react';

import { TapGuard } from '@/ui/TapGuard';

/** Guards every route change but a tab switch, which leaves the tab bar under the finger. */
export function RouteTapGuard(): ReactNode {
  const [firstSegment] = useSegments();
  const pathname = usePathname();
  return <TapGuard contentKey={firstSegment === '(tabs)' ? firstSegment : pathname} />;
}
