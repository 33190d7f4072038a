import type { ReactNode } from 'react';

import { BackupRow } from '../backup/BackupRow';
import { RestoreRow } from '../backup/RestoreRow';
import { ResetDataRow } from './ResetDataRow';
import { SettingsSection } from './SettingsSection';

export function DataSection(): ReactNode {
  return (
    <SettingsSection label="Your data">
      <BackupRow />
      <RestoreRow />
      <ResetDataRow />
    </SettingsSection>
  );
}
