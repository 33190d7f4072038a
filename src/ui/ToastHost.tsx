import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager from 'toastify-react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { BORDER_WIDTH, RADIUS, SPACING, TOUCH_TARGET } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { ToastContent } from './toast';

interface ToastViewProps {
  props: ToastContent;
  hide: () => void;
}

/** Clears the tab bar and a screen's action bar. */
const BOTTOM_OFFSET = 138;

function ToastView({
  props: { message, tone = 'success', action },
  hide,
}: ToastViewProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isError = tone === 'error';

  function handleActionPress(): void {
    hide();
    action?.onPress();
  }

  // ToastManager wraps a toast in one accessible element, which would hide the action from screen
  // readers. The Portal moves the toast out of that element.
  return (
    <Portal>
      <View role="alert" style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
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

const TOAST_CONFIG = { default: (props: ToastViewProps) => <ToastView {...props} /> };

export function ToastHost(): ReactNode {
  return <ToastManager config={TOAST_CONFIG} useModal={false} showProgressBar={false} />;
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    minHeight: TOUCH_TARGET + 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: SPACING.card,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.control + 4,
    borderWidth: BORDER_WIDTH.outline,
    borderColor: colors.controlOutline,
    backgroundColor: colors.inverseSurface,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, paddingVertical: 10, pointerEvents: 'none' },
  action: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: 10 },
  pressed: { opacity: 0.6 },
}));
