import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { formatBackupParts, type BackupContent } from '@/lib/backup/backupFile';
import { formatCount, formatList } from '@/lib/text';
import { Dialog } from '@/ui/Dialog';
import { Notice } from '@/ui/Notice';

import type { Destination } from '../export/deliverFile';

interface BackupDialogProps {
  content: BackupContent;
  onConfirm: (destination: Destination) => void;
  onClose: () => void;
}

function describeContent({ materials, recipes, recovery, unreadParts }: BackupContent): string {
  const parts = [
    !unreadParts.includes('recipes') && formatCount(recipes.length, 'recipe'),
    !unreadParts.includes('materials') && formatCount(materials.length, 'custom material'),
    !unreadParts.includes('settings') && 'your settings',
    Object.keys(recovery).length > 0 && 'the damaged data that was set aside',
  ];
  return formatList(parts.filter((part) => part !== false));
}

export function BackupDialog({ content, onConfirm, onClose }: BackupDialogProps): ReactNode {
  const isPartial = content.unreadParts.length > 0;
  return (
    <Dialog
      title={isPartial ? 'Make a partial backup?' : 'Back up your data'}
      message={`One file with ${describeContent(content)}. Keep a copy somewhere other than this phone.`}
      actions={[
        {
          label: 'Save to a folder',
          icon: FolderDown,
          variant: 'primary',
          onPress: () => onConfirm('directory'),
        },
        { label: 'Share', icon: Share, onPress: () => onConfirm('share') },
      ]}
      onClose={onClose}
    >
      {isPartial && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          text={`Your ${formatBackupParts(content.unreadParts)} could not be read and will be missing. Keep your older backups.`}
        />
      )}
    </Dialog>
  );
}
