import { type ReactElement, useState } from 'react';

import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';

import { Banner } from '@/components/ui/Banner';
import { useData } from '@/hooks/useData';
import { useHasOfficeRole } from '@/hooks/useHasOfficeRole';
import { t } from '@/translation';

import { RecoverCartDialog } from './RecoverCartDialog';

interface RecoverCartBannerProps {
  cartId: string;
  reason: 'leftBehind' | 'noRental';
}

/** Flags a rented cart that no pickup will collect. The office can mark it recovered. */
export function RecoverCartBanner({
  cartId,
  reason,
}: RecoverCartBannerProps): ReactElement {
  const hasOfficeRole = useHasOfficeRole();
  const number = useData((state) => state.carts[cartId]?.number ?? '');
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Banner
        tone="warning"
        icon={IconAlertTriangle}
        title={t(`fleet.recover.${reason}`, { number })}
        message={t(`fleet.recover.${reason}Message`)}
        actionPosition="below"
        action={
          hasOfficeRole
            ? {
                label: t('fleet.recover.action'),
                onPress: () => setIsConfirming(true),
              }
            : undefined
        }
      />
      {isConfirming && (
        <RecoverCartDialog
          cartId={cartId}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
