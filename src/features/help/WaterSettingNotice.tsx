import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { useAppSelector } from '@/state/hooks';
import { Notice } from '@/ui/Notice';

/** Renders only when the calculator's figures differ from a guide's. */
export function WaterSettingNotice(): ReactNode {
  const isEnabled = useAppSelector((state) => state.settings.isMoistureDensityEnabled);
  if (isEnabled) return null;
  return (
    <Notice
      tone="warning"
      icon={Info}
      title="Your calculator will differ"
      text="These figures allow for water. To match them, turn on “Allow for water and bulk” in Settings."
    />
  );
}
