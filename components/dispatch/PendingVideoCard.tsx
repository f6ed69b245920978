import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import IconCloudUpload from '@tabler/icons-react-native/IconCloudUpload';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { Video } from '@/domain/videos/types';
import { useData } from '@/hooks/useData';
import { formatRelativeInstant } from '@/translation/formatRelativeDate';

interface PendingVideoCardProps {
  video: Video;
}

export function PendingVideoCard({
  video,
}: PendingVideoCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cart, truck, driver, createdAtText } = useData((data) => ({
    cart: video.cart_id ? data.carts[video.cart_id] : undefined,
    truck: video.truck_id ? data.trucks[video.truck_id] : undefined,
    driver: data.users[video.user_id],
    createdAtText: formatRelativeInstant(
      video.created_at,
      data.today,
      data.company.timezone
    ),
  }));
  const subject = cart
    ? t('common.cartNumber', { number: cart.number })
    : truck?.name;

  return (
    <Card
      onPress={() =>
        navigation.navigate('InspectionDetail', {
          inspectionId: video.inspection_id,
        })
      }
    >
      <ListRow
        icon={IconCloudUpload}
        title={[subject, t(`inspections.kind.${video.kind}`)]
          .filter(Boolean)
          .join(' · ')}
        subtitle={[driver?.full_name, createdAtText]
          .filter(Boolean)
          .join(' · ')}
        trailing={
          <Icon
            source={IconChevronRight}
            size={20}
            color="textPrimary"
          />
        }
      />
    </Card>
  );
}
