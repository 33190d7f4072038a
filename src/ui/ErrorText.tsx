import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

export function ErrorText({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <AppText variant="smallBold" color="error">
      {message}
    </AppText>
  );
}
