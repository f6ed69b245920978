import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import IconCloudOff from '@tabler/icons-react-native/IconCloudOff';
import IconCloudUpload from '@tabler/icons-react-native/IconCloudUpload';
import IconPlayerPlayFilled from '@tabler/icons-react-native/IconPlayerPlayFilled';
import IconVideoOff from '@tabler/icons-react-native/IconVideoOff';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Skeleton } from '@/components/ui/Skeleton';
import { radii, spacing, tones } from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';
import { formatVideoDuration } from '@/domain/inspections/formatVideo';
import { t } from '@/translation';

import type { EvidenceVideoState } from './useVideoState';

const POSTER_HEIGHT = 96;
const PLACEHOLDERS = {
  queued: { icon: IconCloudUpload, tone: 'warning' },
  discarded: { icon: IconVideoOff, tone: 'danger' },
  none: { icon: IconVideoOff, tone: 'muted' },
  unknown: { icon: IconCloudOff, tone: 'muted' },
  scheduled: { icon: IconCalendar, tone: 'muted' },
} as const;

export type PosterState = EvidenceVideoState | 'none' | 'scheduled';

interface VideoPosterProps {
  state: PosterState;
  durationS?: number;
}

/** A play button for an uploaded video, and otherwise the reason that there is none. */
export function VideoPoster({
  state,
  durationS = 0,
}: VideoPosterProps): ReactElement {
  const { colors } = useAppTheme();
  if (state === 'loading') {
    return (
      <Skeleton
        height={POSTER_HEIGHT}
        radius={radii.row}
      />
    );
  }
  if (state === 'uploaded') {
    return (
      <View
        style={[styles.poster, { backgroundColor: colors.surfaceEmphasis }]}
      >
        <IconTile
          icon={IconPlayerPlayFilled}
          tone="accent"
        />
        <AppText
          variant="badge"
          color="onEmphasis"
          tabular
        >
          {formatVideoDuration(durationS)}
        </AppText>
      </View>
    );
  }

  const { icon, tone } = PLACEHOLDERS[state];
  return (
    <View
      style={[styles.poster, { backgroundColor: colors[tones[tone].fill] }]}
    >
      <Icon
        source={icon}
        color={tones[tone].text}
      />
      <AppText
        variant="badge"
        color={tones[tone].text}
        align="center"
      >
        {t(`evidence.state.${state}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  poster: {
    minHeight: POSTER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.row,
  },
});
