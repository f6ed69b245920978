import type { ReactElement } from 'react';

import { AlertCard } from '@/components/problems/AlertCard';
import { AlertFixSheet } from '@/components/problems/AlertFixSheet';
import { useAlertFixes } from '@/components/problems/useAlertFixes';
import { LoadGuard } from '@/components/shell/LoadGuard';
import { StaleDataBanner } from '@/components/shell/StaleDataBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { ItemList } from '@/components/ui/ItemList';
import { StackScreen } from '@/components/ui/StackScreen';
import { useDataLoadState } from '@/hooks/useDataLoadState';
import { useIsDataStale } from '@/hooks/useIsDataStale';
import { useUnresolvedAlerts } from '@/hooks/useUnresolvedAlerts';
import { t } from '@/translation';

export function ProblemsScreen(): ReactElement {
  const alerts = useUnresolvedAlerts();
  const loadState = useDataLoadState();
  const isStale = useIsDataStale();
  const { pendingFixKinds, sheetProps, startFix } = useAlertFixes();

  return (
    <StackScreen
      title={t('problems.title')}
      caption={
        alerts.length > 0
          ? t('problems.count', { count: alerts.length })
          : undefined
      }
      layout="fill"
      toolbar={isStale && <StaleDataBanner />}
    >
      <ItemList
        data={alerts}
        keyExtractor={(alert) => alert.id}
        renderItem={({ item }) => (
          <AlertCard
            alert={item}
            pendingFixKind={pendingFixKinds[item.id]}
            onFix={(fix) => startFix(item, fix)}
          />
        )}
        ListEmptyComponent={
          <LoadGuard {...loadState}>
            <EmptyState
              title={t('problems.empty.title')}
              message={t('problems.empty.message')}
            />
          </LoadGuard>
        }
      />
      {sheetProps && <AlertFixSheet {...sheetProps} />}
    </StackScreen>
  );
}
