import type { ReactElement } from 'react';

import { StyleSheet } from 'react-native';

import IconRefresh from '@tabler/icons-react-native/IconRefresh';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import type { IconSource } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { type Tone, spacing } from '@/constants/theme';
import { t } from '@/translation';

interface PlayerNoticeProps {
  icon: IconSource;
  tone: Tone;
  title: string;
  message: string;
  onRetry?: () => void;
}

/** Takes the player's position, and says why the video does not play. */
export function PlayerNotice({
  icon,
  tone,
  title,
  message,
  onRetry,
}: PlayerNoticeProps): ReactElement {
  return (
    <Card
      variant="filled"
      aria-live="polite"
      style={styles.card}
    >
      <IconTile
        icon={icon}
        tone={tone}
        size={64}
      />
      <AppText
        variant="section"
        color="textHeading"
        align="center"
      >
        {title}
      </AppText>
      <Caption align="center">{message}</Caption>
      {onRetry && (
        <Button
          label={t('common.retry')}
          icon={IconRefresh}
          variant="onFill"
          size="compact"
          onPress={onRetry}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.xxl,
  },
});
