import type { ReactElement } from 'react';

import IconLock from '@tabler/icons-react-native/IconLock';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/StackScreen';
import { useIsOwner } from '@/hooks/useIsOwner';

interface OwnerGuardProps {
  title: string;
  children: ReactElement;
}

/** Renders the screen in `children` for an owner, and a refusal for other roles. */
export function OwnerGuard({ title, children }: OwnerGuardProps): ReactElement {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  if (isOwner) return children;

  return (
    <StackScreen title={title}>
      <EmptyState
        icon={IconLock}
        title={t('team.ownersOnly.title')}
        message={t('team.ownersOnly.message')}
      />
    </StackScreen>
  );
}
