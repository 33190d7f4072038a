import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { useAppTheme } from '@/theme/themes';
import { BORDER_WIDTH, FONT_FAMILY, TOUCH_TARGET } from '@/theme/tokens';

import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { useFieldStyles } from './fieldStyles';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  /** Keeps label for screen readers only. */
  isLabelHidden?: boolean;
  /** Marks the frame as invalid when the message is displayed elsewhere. */
  isInvalid?: boolean;
  errorMessage?: string | null;
  helperText?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  onEditingEnd?: () => void;
  ref?: Ref<TextInput>;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden = false,
  isInvalid = false,
  errorMessage,
  helperText,
  leading,
  trailing,
  onEditingEnd,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, dark: isDark } = useAppTheme();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const valueStyle = inputProps.inputMode === 'decimal' ? styles.number : styles.bold;

  function handleBlur(): void {
    setIsFocused(false);
    onEditingEnd?.();
  }

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText variant="label" color="onSurfaceVariant" aria-hidden>
          {label}
        </AppText>
      )}
      <View
        style={[
          fieldStyles.frame,
          isFocused && fieldStyles.focused,
          (isInvalid || !!errorMessage) && fieldStyles.invalid,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primaryText}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[
            styles.input,
            { color: colors.onSurface },
            inputProps.multiline ? styles.multiline : inputProps.value !== '' && valueStyle,
          ]}
        />
        {trailing}
      </View>
      {errorMessage ? <ErrorText message={errorMessage} /> : null}
      {helperText && !errorMessage ? (
        <AppText variant="small" color="onSurfaceVariant">
          {helperText}
        </AppText>
      ) : null}
    </View>
  );
}

/** The text is never rewritten while typing. returnKeyType gives the iOS decimal pad a Done key. */
export function NumberField(props: TextFieldProps): ReactNode {
  return <TextField inputMode="decimal" returnKeyType="done" autoCorrect={false} {...props} />;
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET - 2 * BORDER_WIDTH.field,
    paddingHorizontal: 0,
    paddingVertical: 0,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  bold: { fontFamily: FONT_FAMILY.bold },
  number: { fontFamily: FONT_FAMILY.number, fontSize: 18 },
  multiline: { minHeight: 88, maxHeight: 180, paddingVertical: 12, textAlignVertical: 'top' },
});
