import type { ReactElement, ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import type { StopType } from '@/domain/stops/types';
import { t } from '@/translation';

import { type PosterState, VideoPoster } from './VideoPoster';

interface EvidenceTileProps {
  type: StopType;
  state: PosterState;
  durationS?: number;
  onPress?: () => void;
  children?: ReactNode;
}

/** One half of a cart's side-by-side comparison. */
export function EvidenceTile({
  type,
  onPress,
  children,
  ...posterProps
}: EvidenceTileProps): ReactElement {
  return (
    <Touchable
      disabled={!onPress}
      onPress={onPress}
      style={styles.tile}
    >
      <AppText
        variant="captionStrong"
        color="textHeading"
      >
        {t(`evidence.tile.${type}`)}
      </AppText>
      <VideoPoster {...posterProps} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: spacing.xs },
});
