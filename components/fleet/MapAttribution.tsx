import { type ReactElement, useState } from 'react';

import { StyleSheet } from 'react-native';

import { Image } from 'expo-image';

import IconExternalLink from '@tabler/icons-react-native/IconExternalLink';

import mapboxLogo from '@/assets/images/mapbox-logo.png';
import { useLinks } from '@/components/links/useLinks';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import {
  MAX_COMPACT_FONT_SCALE,
  radii,
  sizes,
  spacing,
} from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';
import { t } from '@/translation';

/** Mapbox's terms require its logo and these links on a map that shows its tiles. */
const ATTRIBUTION_LINKS = [
  { name: 'mapbox', url: 'https://www.mapbox.com/about/maps' },
  { name: 'openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { name: 'feedback', url: 'https://apps.mapbox.com/feedback/' },
] as const;

export function MapAttribution(): ReactElement {
  const { colors } = useAppTheme();
  const { openWebPage } = useLinks();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        onPress={() => setIsOpen(true)}
        style={styles.target}
      >
        <Image
          source={mapboxLogo}
          style={styles.logo}
        />
        <AppText
          variant="tileLabel"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={[styles.text, { backgroundColor: colors.background }]}
        >
          {`${t('fleet.map.attribution.mapbox')} ${t('fleet.map.attribution.openStreetMap')}`}
        </AppText>
      </Touchable>
      <BottomSheet
        visible={isOpen}
        title={t('fleet.map.attribution.title')}
        onClose={() => setIsOpen(false)}
      >
        {ATTRIBUTION_LINKS.map(({ name, url }) => (
          <ListRow
            key={name}
            icon={IconExternalLink}
            title={t(`fleet.map.attribution.${name}`)}
            onPress={() => openWebPage(url)}
          />
        ))}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  target: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: spacing.xxs,
  },
  logo: { width: 88, height: 23 },
  text: {
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.badge,
  },
});
