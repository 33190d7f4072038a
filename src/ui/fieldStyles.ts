import { createThemedStyles } from '@/theme/createThemedStyles';
import { BORDER_WIDTH, RADIUS, SPACING, TOUCH_TARGET } from '@/theme/tokens';

/** The frame that text fields and select fields share. */
export const useFieldStyles = createThemedStyles((colors) => ({
  frame: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 12,
    borderRadius: RADIUS.control,
    borderWidth: BORDER_WIDTH.field,
    borderColor: colors.fieldOutline,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.onSurface },
  invalid: { borderColor: colors.error },
  pressed: { backgroundColor: colors.pressed },
}));
