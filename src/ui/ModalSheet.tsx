import { useIsFocused } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { BORDER_WIDTH, RADIUS, SPACING, SPRING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Dialog } from './Dialog';
import { DialogHost } from './DialogHost';
import { IconButton } from './IconButton';
import { Notice } from './Notice';
import { SheetScrollView } from './SheetScrollView';
import { TapGuard } from './TapGuard';
import { useToastPosition } from './toastPosition';
import type { SheetController } from './useSheet';

interface ModalSheetProps {
  controller: SheetController;
  title: string;
  /** Makes the sheet full height, for children that scroll themselves. It then has no footer. */
  hasOwnList?: boolean;
  /** Stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

const LONG_TITLE_LENGTH = 24;
const ENTRY_OFFSET = 240;
const DISMISS_DISTANCE = 110;
const DISMISS_VELOCITY = 900;

const SHEET_SPRING = { ...SPRING, overshootClamping: true };

export function ModalSheet({
  controller,
  title,
  hasOwnList = false,
  footer,
  children,
}: ModalSheetProps): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { requestClose, errorMessage, discardPrompt } = controller;
  const offset = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withSpring(0, SHEET_SPRING)), [offset]);
  // iOS draws a sheet above any toast, so a sheet displays its errors itself on both platforms.
  useToastPosition('hidden');

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY)
        scheduleOnRN(requestClose);
      offset.set(withSpring(0, SHEET_SPRING));
    });

  return (
    <DialogHost>
      <Pressable aria-hidden tabIndex={-1} onPress={requestClose} style={styles.scrim} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + SPACING.sm }]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={requestClose}
          style={[styles.sheet, hasOwnList && styles.fullHeight, offsetStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <View style={styles.header}>
                <AppText
                  variant={title.length > LONG_TITLE_LENGTH ? 'subheading' : 'heading'}
                  role="heading"
                  maxFontSizeMultiplier={1.4}
                  style={styles.title}
                >
                  {title}
                </AppText>
                <IconButton
                  icon={X}
                  variant="filled"
                  accessibilityLabel="Close"
                  onPress={requestClose}
                />
              </View>
            </View>
          </GestureDetector>
          {hasOwnList ? children : <SheetScrollView>{children}</SheetScrollView>}
          {!hasOwnList && (
            <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.gap }]}>
              {errorMessage ? <Notice tone="error" icon={CircleAlert} text={errorMessage} /> : null}
              {footer}
            </View>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
      <TapGuard contentKey={String(isFocused)} shouldGuardOnMount />
      {discardPrompt && (
        <Dialog
          title="Discard your changes?"
          message="What you entered here has not been saved."
          actions={[{ label: 'Discard', variant: 'danger', onPress: discardPrompt.confirm }]}
          closeLabel="Keep editing"
          onClose={discardPrompt.cancel}
        />
      )}
    </DialogHost>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    marginHorizontal: -BORDER_WIDTH.outline,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: BORDER_WIDTH.outline,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  fullHeight: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.sm,
  },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 5,
    marginVertical: 9,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.chipOutline,
  },
  title: { flex: 1 },
  footer: { gap: 10, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm },
}));
