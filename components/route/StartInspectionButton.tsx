import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import type { Stop } from '@/domain/stops/types';
import { useInspectionDrafts } from '@/hooks/useInspectionDrafts';
import { t } from '@/translation';

interface StartInspectionButtonProps extends Pick<
  ButtonProps,
  'size' | 'loading'
> {
  stop: Stop;
}

export function StartInspectionButton({
  stop,
  ...buttonProps
}: StartInspectionButtonProps): ReactElement {
  const navigation = useNavigation();
  const hasDraft = useInspectionDrafts().drafts.some(
    (draft) => draft.stop_id === stop.id
  );

  return (
    <Button
      label={t(`route.${hasDraft ? 'resume' : 'start'}.${stop.type}`)}
      onPress={() => navigation.navigate('CartInspection', { stopId: stop.id })}
      {...buttonProps}
    />
  );
}
