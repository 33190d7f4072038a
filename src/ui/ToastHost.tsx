import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useContext, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager from 'toastify-react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { BORDER_WIDTH, RADIUS, SPACING, TOUCH_TARGET } from '@/theme/tokens';

import { AppText } from './AppText';
import { IsDialogOpenContext } from './DialogHost';
import { Icon } from './Icon';
import type { ToastContent } from './toast';
import { ToastPositionContext, type ToastPosition } from './toastPosition';

interface ToastViewProps {
  content: ToastContent;
  hide: () => void;
  position: ToastPosition | null;
}

const TAB_BAR_HEIGHT = 66;

function ToastView({
  content: { message, tone = 'success', action },
  hide,
  position,
}: ToastViewProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isError = tone === 'error';
  const isDialogOpen = useContext(IsDialogOpenContext);
  if (position === 'hidden' || isDialogOpen) return null;
  const bottom = (position ?? insets.bottom + TAB_BAR_HEIGHT) + SPACING.sm;

  function handleActionPress(): void {
    hide();
    action?.onPress();
  }

  // ToastManager wraps a toast in one accessible element, which would hide the action from screen
  // readers. The Portal moves the toast out of that element.
  return (
    <Portal>
      <View role="alert" style={[styles.toast, { bottom }]}>
        <Icon
          source={isError ? CircleAlert : CircleCheck}
          color={isError ? 'primary' : 'statusSafe'}
        />
        <AppText variant="smallBold" color="onInverseSurface" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Pressable
            role="button"
            aria-label={action.label}
            onPress={handleActionPress}
            style={({ pressed }) => [styles.action, pressed && styles.pressed]}
          >
            <AppText variant="bodyBold" color="highlight">
              {action.label}
            </AppText>
          </Pressable>
        )}
      </View>
    </Portal>
  );
}

export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const [position, setPosition] = useState<ToastPosition | null>(null);
  const config = {
    default: ({ props, hide }: { props: ToastContent; hide: () => void }) => (
      <ToastView content={props} hide={hide} position={position} />
    ),
  };
  return (
    <ToastPositionContext value={setPosition}>
      {children}
      <ToastManager config={config} useModal={false} showProgressBar={false} />
    </ToastPositionContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: SPACING.gutter + SPACING.sm,
    right: SPACING.gutter + SPACING.sm,
    minHeight: TOUCH_TARGET + 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.gap,
    borderRadius: RADIUS.control + 4,
    borderWidth: BORDER_WIDTH.outline,
    borderColor: colors.controlOutline,
    backgroundColor: colors.inverseSurface,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, paddingVertical: 10, pointerEvents: 'none' },
  action: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: 10,
    marginHorizontal: -6,
  },
  pressed: { opacity: 0.6 },
}));
