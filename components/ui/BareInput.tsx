import type { ReactElement, Ref } from 'react';

import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import {
  MAX_FONT_SCALE,
  type TextVariant,
  sizes,
  textStyles,
} from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';

import { useInputText } from './useInputText';

export interface BareInputProps extends TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A themed `TextInput` with no frame. */
export function BareInput({
  value,
  onChangeText,
  variant = 'input',
  style,
  ...inputProps
}: BareInputProps): ReactElement {
  const { colors, scheme } = useAppTheme();
  const [text, changeText] = useInputText(value, onChangeText);
  // lineHeight is omitted because it misaligns single-line inputs on iOS.
  const { fontFamily, fontSize } = textStyles[variant];

  return (
    <TextInput
      value={text}
      onChangeText={changeText}
      placeholderTextColor={colors.textPlaceholder}
      cursorColor={colors.link}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.input,
        { fontFamily, fontSize, color: colors.textPrimary },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
