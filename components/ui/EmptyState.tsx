import type { ReactElement, ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { type Tone, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { CartScene } from './CartScene';
import type { IconSource } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Replaces the cart illustration. */
  icon?: IconSource;
  tone?: Tone;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  tone = 'selected',
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {icon ? (
        <IconTile
          icon={icon}
          tone={tone}
          size={88}
        />
      ) : (
        <CartScene style={styles.scene} />
      )}
      <View style={styles.text}>
        <AppText
          role="heading"
          variant={icon ? 'cardTitle' : 'title'}
          color="textHeading"
          align="center"
        >
          {title}
        </AppText>
        {message ? (
          <AppText
            color="textSecondary"
            align="center"
          >
            {message}
          </AppText>
        ) : null}
      </View>
      {action && (
        <Button
          variant="secondary"
          style={styles.action}
          {...action}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xxl,
  },
  scene: { width: 262 },
  text: { width: '100%', maxWidth: 300, gap: spacing.sm },
  action: { minWidth: 140, maxWidth: '100%' },
});
