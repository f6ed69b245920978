import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import { t } from '@/translation';

import { EmptyState } from './EmptyState';
import type { IconSource } from './Icon';

interface NotFoundStateProps {
  icon: IconSource;
  title: string;
  message: string;
}

/** Fills a stack screen whose document does not exist. */
export function NotFoundState(props: NotFoundStateProps): ReactElement {
  const navigation = useNavigation();

  return (
    <EmptyState
      {...props}
      action={{ label: t('common.goBack'), onPress: navigation.goBack }}
    />
  );
}
