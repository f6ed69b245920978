import type { ReactElement } from 'react';

import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';

import { Banner } from './Banner';

interface FailureBannerProps {
  message: string | null | undefined;
}

/** Says why a save failed. Renders nothing without a `message`. */
export function FailureBanner({
  message,
}: FailureBannerProps): ReactElement | null {
  if (!message) return null;
  return (
    <Banner
      tone="danger"
      icon={IconAlertTriangle}
      message={message}
    />
  );
}
