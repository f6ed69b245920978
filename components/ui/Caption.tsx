import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from './AppText';

/** Secondary text under or beside a title. Renders nothing when `children` is empty. */
export function Caption(textProps: AppTextProps): ReactElement | null {
  if (!textProps.children) return null;

  return (
    <AppText
      variant="caption"
      color="textSecondary"
      {...textProps}
    />
  );
}
