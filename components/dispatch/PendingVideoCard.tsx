import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import IconCloudUpload from '@tabler/icons-react-native/IconCloudUpload';

import { useEventFormatters } from '@/components/evidence/useEventFormatters';
import { useInspectionSubject } from '@/components/evidence/useInspectionSubject';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { Video } from '@/domain/videos/types';
import { t } from '@/translation';

interface PendingVideoCardProps {
  video: Video;
}

export function PendingVideoCard({
  video,
}: PendingVideoCardProps): ReactElement {
  const navigation = useNavigation();
  const subject = useInspectionSubject(video);
  const { formatInstant, formatUser } = useEventFormatters();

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
        title={`${subject} · ${t(`inspections.kind.${video.kind}`)}`}
        subtitle={`${formatInstant(video.created_at)} · ${formatUser(video.user_id, 'driver')}`}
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
