import type { ReactNode } from 'react';

import { AppText } from './AppText';

export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <AppText variant="label" color="onSurfaceVariant" role="heading">
      {children}
    </AppText>
  );
}

/** Hidden from screen readers, because the control below it has the same accessible label. */
export function FieldLabel({ children }: { children: string }): ReactNode {
  return (
    <AppText variant="label" color="onSurfaceVariant" aria-hidden>
      {children}
    </AppText>
  );
}
