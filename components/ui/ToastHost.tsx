import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconInfoCircle from '@tabler/icons-react-native/IconInfoCircle';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';

import { spacing } from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';

import { AppText } from './AppText';
import { Caption } from './Caption';
import { Card } from './Card';
import type { IconSource } from './Icon';
import { IconTile } from './IconTile';
import { useTopPadding } from './insets';
import type { ToastTone } from './presentToast';

const TONE_ICONS: Record<ToastTone, IconSource> = {
  success: IconCheck,
  info: IconInfoCircle,
  warning: IconAlertTriangle,
  danger: IconAlertCircle,
};

interface ToastCardProps extends ToastConfigParams<unknown> {
  tone: ToastTone;
}

function ToastCard({
  tone,
  text1,
  text2,
  isVisible,
  onPress,
}: ToastCardProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View
      aria-hidden={!isVisible}
      style={styles.container}
    >
      <Card
        role="alert"
        variant="floating"
        onPress={onPress}
        style={[styles.card, { backgroundColor: colors.surface }]}
      >
        <IconTile
          icon={TONE_ICONS[tone]}
          tone={tone}
          size={40}
        />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{text1}</AppText>
          <Caption>{text2}</Caption>
        </View>
      </Card>
    </View>
  );
}

function createRenderer(tone: ToastTone): ToastConfig[string] {
  return function renderToast(params): ReactElement {
    return (
      <ToastCard
        tone={tone}
        {...params}
      />
    );
  };
}

const TOAST_RENDERERS: ToastConfig = {
  success: createRenderer('success'),
  info: createRenderer('info'),
  warning: createRenderer('warning'),
  danger: createRenderer('danger'),
};

/** Displays what `presentToast` requests. Render it last, so that it covers sheets and dialogs. */
export function ToastHost(): ReactElement {
  return (
    <Toast
      config={TOAST_RENDERERS}
      topOffset={useTopPadding()}
    />
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', maxWidth: 480, paddingHorizontal: spacing.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
