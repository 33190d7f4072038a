import { useContext, useRef, useState, type ReactNode, type Ref } from 'react';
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
import { FieldLabel } from './labels';
import { FocusedFieldContext } from './SheetScrollView';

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

export function FieldMessage({
  errorMessage,
  helperText,
}: Pick<TextFieldProps, 'errorMessage' | 'helperText'>): ReactNode {
  if (errorMessage) return <ErrorText message={errorMessage} />;
  return helperText ? (
    <AppText variant="small" color="onSurfaceVariant">
      {helperText}
    </AppText>
  ) : null;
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

  const fieldRef = useRef<View>(null);
  const setFocusedField = useContext(FocusedFieldContext);

  function handleFocus(): void {
    setIsFocused(true);
    setFocusedField(fieldRef.current);
  }

  function handleBlur(): void {
    setIsFocused(false);
    setFocusedField(null);
    onEditingEnd?.();
  }

  return (
    <View ref={fieldRef} collapsable={false} style={[styles.field, style]}>
      {!isLabelHidden && <FieldLabel>{label}</FieldLabel>}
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
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[
            styles.input,
            { color: colors.onSurface },
            inputProps.multiline ? styles.multiline : inputProps.value !== '' && valueStyle,
          ]}
        />
        {trailing}
      </View>
      <FieldMessage errorMessage={errorMessage} helperText={helperText} />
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
