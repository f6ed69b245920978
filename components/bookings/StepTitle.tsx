import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';

interface StepTitleProps {
  title: string;
}

export function StepTitle({ title }: StepTitleProps): ReactElement {
  return (
    <AppText
      role="heading"
      variant="title"
      color="textHeading"
    >
      {title}
    </AppText>
  );
}
