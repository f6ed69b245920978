import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';

import { type Tone, radii, sizes, spacing, tones } from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  /** The semibold start of the line. */
  title?: string;
  /** Continues the line after `title` and a space. */
  message?: string;
  tone?: Tone;
  icon?: IconSource;
  action?: ButtonProps;
  actionPosition?: 'trailing' | 'below';
  onPress?: () => void;
}

export function Banner({
  title,
  message,
  tone = 'neutral',
  icon,
  action,
  actionPosition = 'trailing',
  onPress,
}: BannerProps): ReactElement {
  const { colors } = useAppTheme();
  useAnnouncement(tone === 'danger' ? [title, message].join(' ') : undefined);
  const { text, fill } = tones[tone];
  const bannerStyle = [styles.banner, { backgroundColor: colors[fill] }];

  const content = (
    <>
      <View style={styles.row}>
        {icon && (
          <Icon
            source={icon}
            size={20}
            color={text}
          />
        )}
        <AppText
          role={tone === 'danger' && !onPress ? 'alert' : undefined}
          variant="callout"
          color={text}
          style={styles.text}
        >
          {title ? (
            <AppText
              variant="calloutStrong"
              color={text}
            >
              {title}
            </AppText>
          ) : null}
          {title && message ? ' ' : null}
          {message ? (
            <AppText
              variant="callout"
              color={text}
            >
              {message}
            </AppText>
          ) : null}
        </AppText>
        {action && actionPosition === 'trailing' && (
          <Button
            size="compact"
            style={styles.trailingAction}
            {...action}
          />
        )}
        {onPress && (
          <Icon
            source={IconChevronRight}
            size={18}
            color={text}
          />
        )}
      </View>
      {action && actionPosition === 'below' && (
        <Button
          size="compact"
          variant="onFill"
          {...action}
        />
      )}
    </>
  );

  return onPress ? (
    <Touchable
      onPress={() => onPress()}
      style={bannerStyle}
    >
      {content}
    </Touchable>
  ) : (
    <View style={bannerStyle}>{content}</View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.row,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  trailingAction: { maxWidth: '50%' },
});
