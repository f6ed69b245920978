import type { ReactElement } from 'react';

import IconSearch from '@tabler/icons-react-native/IconSearch';

import { t } from '@/translation';

import { EmptyState } from './EmptyState';

interface NoResultsStateProps {
  query: string;
  onClear: () => void;
}

export function NoResultsState({
  query,
  onClear,
}: NoResultsStateProps): ReactElement {
  return (
    <EmptyState
      icon={IconSearch}
      title={t('common.noResults.title')}
      message={t('common.noResults.message', { query: query.trim() })}
      action={{ label: t('common.clearSearch'), onPress: onClear }}
    />
  );
}
