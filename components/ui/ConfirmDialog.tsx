import type { ReactElement, ReactNode } from 'react';

import {
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';

import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { MAX_COMPACT_FONT_SCALE, radii, spacing } from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';
import { t } from '@/translation';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconSource } from './Icon';
import { IconTile } from './IconTile';
import { OVERLAY_TRANSITION_MS, Overlay } from './Overlay';
import { useAnnouncement } from './useAnnouncement';

/** Below this window height, the icon would push the message out of view. */
const MIN_HEIGHT_FOR_ICON = 660;

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message?: string;
  icon?: IconSource;
  confirmLabel: string;
  onConfirm: () => void;
  cancelLabel?: string;
  onCancel: () => void;
  /** A third action, between confirm and cancel. */
  secondaryAction?: ButtonProps;
  destructive?: boolean;
  /** Shows a spinner on the confirm button and blocks the other actions. */
  loading?: boolean;
  children?: ReactNode;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  icon,
  confirmLabel,
  onConfirm,
  cancelLabel,
  onCancel,
  secondaryAction,
  destructive = false,
  loading = false,
  children,
}: ConfirmDialogProps): ReactElement | null {
  const { colors } = useAppTheme();
  const { height, fontScale } = useWindowDimensions();
  useAnnouncement(visible ? title : undefined);
  if (!visible) return null;

  function dismissDialog(): void {
    if (!loading) onCancel();
  }

  return (
    <Overlay onDismiss={dismissDialog}>
      <View style={styles.container}>
        <Animated.View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={dismissDialog}
          entering={FadeIn.duration(OVERLAY_TRANSITION_MS)}
          exiting={FadeOut.duration(OVERLAY_TRANSITION_MS)}
          style={[
            styles.dialog,
            { backgroundColor: colors.background, borderColor: colors.border },
          ]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            style={styles.scrollView}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {icon && height / fontScale >= MIN_HEIGHT_FOR_ICON && (
              <IconTile
                icon={icon}
                tone={destructive ? 'danger' : 'selected'}
                size={56}
              />
            )}
            <AppText
              role="heading"
              variant="cardTitle"
              color="textHeading"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {title}
            </AppText>
            {message ? (
              <AppText color="textSecondary">{message}</AppText>
            ) : null}
            {children}
          </ScrollView>
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={destructive ? 'danger' : 'primary'}
              loading={loading}
              onPress={onConfirm}
            />
            {secondaryAction && (
              <Button
                variant="secondary"
                disabled={loading}
                {...secondaryAction}
              />
            )}
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant={secondaryAction ? 'link' : 'secondary'}
              disabled={loading}
              onPress={onCancel}
            />
          </View>
        </Animated.View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '86%',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.sheet,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.md, padding: spacing.xl },
  actions: { gap: spacing.sm, padding: spacing.xl, paddingTop: 0 },
});
