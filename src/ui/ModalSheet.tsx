import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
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
import { useToastPosition } from './toastPosition';
import type { SheetController } from './useSheet';

interface ModalSheetProps {
  controller: SheetController;
  title: string;
  /**
   * "fit" is as tall as its content. "form" is full height and scrolls to the focused field.
   * "list" is full height, and its children scroll themselves.
   */
  layout?: 'fit' | 'form' | 'list';
  /** Stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

const LONG_TITLE_LENGTH = 24;
const ENTRY_OFFSET = 240;
const DISMISS_DISTANCE = 110;
const DISMISS_VELOCITY = 900;
/** Keeps the focused field and its message clear of the footer. */
const FOCUSED_FIELD_OFFSET = 120;
const SHEET_SPRING = { ...SPRING, overshootClamping: true };

export function ModalSheet({
  controller,
  title,
  layout = 'fit',
  footer,
  children,
}: ModalSheetProps): ReactNode {
  const styles = useStyles();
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

  const scrollProps = {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: styles.content,
    children,
  } as const;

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
          style={[styles.sheet, layout !== 'fit' && styles.fullHeight, offsetStyle]}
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
          {layout === 'fit' && <ScrollView tabIndex={0} {...scrollProps} />}
          {layout === 'form' && (
            <KeyboardAwareScrollView bottomOffset={FOCUSED_FIELD_OFFSET} {...scrollProps} />
          )}
          {layout === 'list' ? (
            children
          ) : (
            <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.gap }]}>
              {errorMessage ? <Notice tone="error" icon={CircleAlert} text={errorMessage} /> : null}
              {footer}
            </View>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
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
  scrim: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.scrim,
  },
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
  content: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  footer: { gap: 10, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm },
}));
