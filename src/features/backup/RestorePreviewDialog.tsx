import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatBackupParts, type Backup } from '@/lib/backup/backupFile';
import { formatRecordCounts, type RestorePlan } from '@/lib/backup/restorePlan';
import { formatDate } from '@/lib/dates';
import { formatCount } from '@/lib/text';
import { useServices } from '@/services/ServicesContext';
import { SPACING } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { ListCard } from '@/ui/Card';
import { Dialog } from '@/ui/Dialog';
import { Icon, type IconSource } from '@/ui/Icon';
import { SwitchRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';

interface RestorePreviewDialogProps {
  backup: Backup;
  plan: RestorePlan;
  onConfirm: (shouldApplySettings: boolean) => void;
  onClose: () => void;
}

/** More than fit in a row's description, which ends in an ellipsis. */
const MAX_LISTED_NAME_COUNT = 50;

function PlanRow(props: { icon: IconSource; title: string; description: string }): ReactNode {
  return (
    <View accessible style={styles.row}>
      <Icon source={props.icon} />
      <View style={styles.text}>
        <AppText variant="bodyBold">{props.title}</AppText>
        <AppText variant="small" color="onSurfaceVariant" numberOfLines={4}>
          {props.description}
        </AppText>
      </View>
    </View>
  );
}

export function RestorePreviewDialog({
  backup,
  plan,
  onConfirm,
  onClose,
}: RestorePreviewDialogProps): ReactNode {
  const { languageTag } = useServices().locale;
  const [shouldApplySettings, setShouldApplySettings] = useState(false);
  const addedNames = [...plan.recipes, ...plan.materials].map(({ name }) => name);
  const hasAdditions = addedNames.length > 0;
  const restoreAction = {
    label: 'Restore backup',
    variant: 'primary',
    onPress: () => onConfirm(shouldApplySettings),
  } as const;

  return (
    <Dialog
      title={hasAdditions ? 'Restore this backup?' : 'Nothing new to add'}
      message={`Made on ${formatDate(backup.createdAt, languageTag)}. None of your recipes or materials will be replaced or deleted.`}
      closeLabel={hasAdditions ? 'Cancel' : 'Close'}
      actions={hasAdditions || shouldApplySettings ? [restoreAction] : []}
      onClose={onClose}
    >
      {backup.unreadParts.length > 0 && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          text={`This is a partial backup, made without your ${formatBackupParts(backup.unreadParts)}.`}
        />
      )}
      <ListCard>
        {hasAdditions && (
          <PlanRow
            icon={Plus}
            title={`Adds ${formatRecordCounts(plan)}`}
            description={addedNames.slice(0, MAX_LISTED_NAME_COUNT).join(' · ')}
          />
        )}
        {plan.changedNames.length > 0 && (
          <PlanRow
            icon={Copy}
            title={`Keeps both versions of ${formatCount(plan.changedNames.length, 'item')}`}
            description="Counted above. The one from the backup gets “(restored)” after its name."
          />
        )}
        {plan.skippedCount > 0 && (
          <PlanRow
            icon={Check}
            title={`Skips ${formatCount(plan.skippedCount, 'item')}`}
            description="Already on this phone."
          />
        )}
        {!backup.unreadParts.includes('settings') && (
          <SwitchRow
            title="Use its settings"
            description="Replaces your target, units and other settings."
            value={shouldApplySettings}
            onValueChange={setShouldApplySettings}
          />
        )}
      </ListCard>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10, paddingHorizontal: SPACING.card, paddingVertical: 12 },
  text: { flex: 1 },
});
