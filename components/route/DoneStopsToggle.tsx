import type { ReactElement } from 'react';

import { StyleSheet } from 'react-native';

import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import IconChevronUp from '@tabler/icons-react-native/IconChevronUp';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { t } from '@/translation';

interface DoneStopsToggleProps {
  stopCount: number;
  isExpanded: boolean;
  onPress: () => void;
}

export function DoneStopsToggle({
  stopCount,
  isExpanded,
  onPress,
}: DoneStopsToggleProps): ReactElement {
  return (
    <Card
      variant="filled"
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.card}
    >
      <Icon
        source={IconCircleCheck}
        color="textHeading"
      />
      <AppText
        variant="calloutStrong"
        color="textHeading"
        style={styles.label}
      >
        {t('route.doneStops', { count: stopCount })}
      </AppText>
      <Icon
        source={isExpanded ? IconChevronUp : IconChevronDown}
        size={20}
        color="textHeading"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
});
