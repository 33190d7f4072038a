import { useContext, useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { createOffsetShadow, createThemedStyles } from '@/theme/createThemedStyles';
import { BORDER_WIDTH, RADIUS, SHADOW_OFFSET, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Button, type ButtonVariant } from './Button';
import { ListCard } from './Card';
import { DialogCountContext } from './DialogHost';
import type { IconSource } from './Icon';
import { ListRow } from './ListRow';
import { TapGuard } from './TapGuard';
import { useAnnouncement } from './useAnnouncement';

export interface DialogAction {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconSource;
}

interface DialogProps {
  title: string;
  message?: string;
  children?: ReactNode;
  /** A press closes the dialog, then runs the action. Only the first press counts. */
  actions?: readonly DialogAction[];
  /** Draws actions as rows of a list. */
  isMenu?: boolean;
  closeLabel?: string;
  onClose: () => void;
}

/** Open while it is mounted. The close button, the scrim and Android Back call onClose. */
export function Dialog({
  title,
  message,
  children,
  actions = [],
  isMenu = false,
  closeLabel = 'Cancel',
  onClose,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const setDialogCount = useContext(DialogCountContext);
  const hasActed = useRef(false);
  useAnnouncement(title);

  useEffect(() => {
    Keyboard.dismiss();
    setDialogCount((count) => count + 1);
    return () => setDialogCount((count) => count - 1);
  }, [setDialogCount]);

  function runAction(action: DialogAction): void {
    if (hasActed.current) return;
    hasActed.current = true;
    onClose();
    action.onPress();
  }

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel="Dismiss dialog"
        style={styles.overlay}
        contentContainerStyle={styles.container}
      >
        <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
          <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            {message ? <AppText color="onSurfaceVariant">{message}</AppText> : null}
            {children}
            {isMenu && (
              <ListCard>
                {actions.map((action) => (
                  <ListRow
                    key={action.label}
                    title={action.label}
                    icon={action.icon}
                    color={action.variant === 'danger' ? 'error' : 'onSurface'}
                    onPress={() => runAction(action)}
                  />
                ))}
              </ListCard>
            )}
          </ScrollView>
          <View style={styles.actions}>
            {!isMenu &&
              actions.map((action) => (
                <Button key={action.label} {...action} onPress={() => runAction(action)} />
              ))}
            <Button label={closeLabel} onPress={onClose} />
          </View>
        </View>
      </Modal>
      <TapGuard contentKey={title} shouldGuardOnMount />
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { padding: SPACING.gutter },
  container: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '100%',
    alignSelf: 'center',
    borderRadius: RADIUS.hero,
  },
  dialog: {
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.hero,
    borderWidth: BORDER_WIDTH.outline,
    borderColor: colors.controlOutline,
    backgroundColor: colors.background,
    boxShadow: createOffsetShadow(SHADOW_OFFSET.hero, colors.shadow),
  },
  content: { padding: 20, paddingBottom: SPACING.sm, gap: 10 },
  actions: { gap: 10, padding: 20, paddingTop: 10 },
}));
