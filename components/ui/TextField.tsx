import {
  type ReactElement,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';

import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import IconEye from '@tabler/icons-react-native/IconEye';
import IconEyeOff from '@tabler/icons-react-native/IconEyeOff';

import { spacing } from '@/constants/theme';
import { t } from '@/translation';

import { BareInput, type BareInputProps } from './BareInput';
import { FieldFrame } from './FieldFrame';
import { IconButton } from './IconButton';
import { ScrollToViewContext } from './useFocusedInputScroll';

export interface TextFieldProps extends Omit<
  BareInputProps,
  'style' | 'variant'
> {
  label: string;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  error,
  hint,
  style,
  secureTextEntry = false,
  multiline = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const fieldRef = useRef<View>(null);
  const scrollToView = useContext(ScrollToViewContext);

  // The platform scrolls to a focused input, but not to the message under it.
  useEffect(() => {
    if (isFocused && error) scrollToView?.(fieldRef.current);
  }, [error, isFocused, scrollToView]);

  return (
    <View
      ref={fieldRef}
      style={style}
    >
      <FieldFrame
        label={label}
        error={error}
        hint={hint}
        isFocused={isFocused}
      >
        <BareInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          secureTextEntry={secureTextEntry && !isRevealed}
          multiline={multiline}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={multiline && styles.multiline}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? IconEyeOff : IconEye}
            label={t(
              isRevealed ? 'common.secureText.hide' : 'common.secureText.show'
            )}
            variant="plain"
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.reveal}
          />
        )}
      </FieldFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 72,
    maxHeight: 168,
    marginTop: spacing.md,
    paddingBottom: spacing.sm,
    textAlignVertical: 'top',
  },
  reveal: { marginRight: -spacing.md },
});
