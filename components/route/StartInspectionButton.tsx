import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';
import type { Stop } from '@/domain/stops/types';
import { useInspectionDrafts } from '@/hooks/useInspectionDrafts';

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
  const { t } = useTranslation();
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
