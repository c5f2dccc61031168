import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactElement, useContext, useEffect, useState } from 'react';
import { Keyboard, TextInput, type TextInputProps, View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/ThemeContext';
import { RADIUS, SPACING, TYPE } from '@/theme/tokens';

import { AppText, MAX_FONT_SCALE } from './AppText';
import { FieldError } from './FieldError';
import { IsOverlayOpenContext } from './overlay/useOpenProgress';
import { IsInSheetContext } from './sheetContext';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  isLabelHidden?: boolean;
  error?: string;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const Input = useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  const isOverlayClosing = !useContext(IsOverlayOpenContext);

  useEffect(() => {
    if (isFocused && isOverlayClosing) Keyboard.dismiss();
  }, [isFocused, isOverlayClosing]);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="footnote" color="secondaryText">
          {label}
        </AppText>
      )}
      <Input
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondaryText}
        returnKeyType="done"
        disableFullscreenUI
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          style,
        ]}
      />
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.sm },
  input: {
    ...TYPE.control,
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.fill,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.fill,
    color: colors.text,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.record },
}));
