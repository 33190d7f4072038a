import type { ReactNode } from 'react';

import { ResetDataRow } from './ResetDataRow';
import { SettingsSection } from './SettingBlock';

export function DataSection(): ReactNode {
  return (
    <SettingsSection label="Your data">
      <ResetDataRow />
    </SettingsSection>
  );
}
