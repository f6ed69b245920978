import type { ReactElement } from 'react';

import IconLock from '@tabler/icons-react-native/IconLock';

import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/StackScreen';
import { useIsOwner } from '@/hooks/useIsOwner';
import { t } from '@/translation';

interface OwnerGuardProps {
  title: string;
  children: ReactElement;
}

/** Renders the screen in `children` for an owner, and a refusal for other roles. */
export function OwnerGuard({ title, children }: OwnerGuardProps): ReactElement {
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
