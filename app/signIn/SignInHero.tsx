import type { ReactElement } from 'react';

import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { CartLogo } from '@/components/shell/CartLogo';
import { AppText } from '@/components/ui/AppText';
import { CartScene } from '@/components/ui/CartScene';
import { useIsKeyboardVisible } from '@/components/ui/useIsKeyboardVisible';
import { MAX_COMPACT_FONT_SCALE, spacing } from '@/constants/theme';
import { t } from '@/translation';

/** Below this window width, the headline would take three lines. */
const MIN_HEADLINE_WIDTH = 390;
/** Below this window height, the illustration would push the buttons off screen. */
const MIN_SCENE_HEIGHT = 740;

/** The logo, headline and illustration. Only the logo stays while the keyboard is open. */
export function SignInHero(): ReactElement {
  const { width, height } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    <>
      <View style={styles.brand}>
        <CartLogo width={42} />
        <AppText
          variant="title"
          color="textHeading"
        >
          {t('common.appName')}
        </AppText>
      </View>
      {!isKeyboardVisible && (
        <>
          <AppText
            role="heading"
            variant={width < MIN_HEADLINE_WIDTH ? 'title' : 'headline'}
            color="textHeading"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {t('signIn.headline')}
          </AppText>
          {height >= MIN_SCENE_HEIGHT && <CartScene style={styles.scene} />}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  scene: { marginTop: spacing.xs, marginBottom: spacing.md },
});
