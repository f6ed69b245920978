import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconHistory from '@tabler/icons-react-native/IconHistory';
import IconPhoto from '@tabler/icons-react-native/IconPhoto';
import IconSteeringWheel from '@tabler/icons-react-native/IconSteeringWheel';
import IconUser from '@tabler/icons-react-native/IconUser';
import IconVideo from '@tabler/icons-react-native/IconVideo';
import IconX from '@tabler/icons-react-native/IconX';

import { formatProblems } from '@/components/inspections/formatProblems';
import { Badge } from '@/components/ui/Badge';
import { BadgeRow } from '@/components/ui/BadgeRow';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getChecklistItems } from '@/domain/inspections/checklists';
import { formatVideoDuration } from '@/domain/inspections/formatVideo';
import { hasProblemReport } from '@/domain/inspections/problemReports';
import type { Inspection } from '@/domain/inspections/types';
import { useMergedDocument } from '@/hooks/useMergedDocument';
import { t } from '@/translation';

import { InspectionVideo } from './InspectionVideo';
import { useEventFormatters } from './useEventFormatters';
import { useInspectionSubject } from './useInspectionSubject';

interface InspectionReportProps {
  inspection: Inspection;
}

export function InspectionReport({
  inspection,
}: InspectionReportProps): ReactElement {
  const navigation = useNavigation();
  const subject = useInspectionSubject(inspection);
  const { formatInstant, formatUser } = useEventFormatters();
  const videoResult = useMergedDocument('videos', inspection.video_id);
  const { document: booking } = useMergedDocument(
    'bookings',
    inspection.booking_id ?? undefined
  );
  const video = videoResult.document;

  return (
    <>
      <InspectionVideo result={videoResult} />
      {video && video.captured_at > inspection.completed_at && (
        <Banner
          tone="info"
          icon={IconHistory}
          message={t('evidence.detail.addedLater')}
        />
      )}
      <SectionHeader title={subject} />
      <BadgeRow>
        {getChecklistItems(inspection.kind).map((item) => {
          const label = t(`inspections.items.${item}`);
          return inspection.checklist[item] ? (
            <Badge
              key={item}
              tone="success"
              icon={IconCheck}
              label={label}
            />
          ) : (
            <Badge
              key={item}
              tone="danger"
              icon={IconX}
              label={t('evidence.detail.failed', { item: label })}
            />
          );
        })}
      </BadgeRow>
      {hasProblemReport(inspection) && (
        <Banner
          tone="warning"
          icon={IconAlertTriangle}
          title={`${formatProblems(inspection) || t('evidence.noteOnly')}.`}
          message={inspection.note}
        />
      )}
      <Card>
        <DetailRow
          icon={IconSteeringWheel}
          label={t('evidence.detail.submittedBy', {
            name: formatUser(inspection.user_id, 'driver'),
          })}
          value={formatInstant(inspection.completed_at)}
        />
        {video && (
          <DetailRow
            icon={video.source === 'camera' ? IconVideo : IconPhoto}
            label={t(`evidence.detail.source.${video.source}`)}
            value={`${formatInstant(video.captured_at)} · ${formatVideoDuration(video.duration_s)}`}
          />
        )}
        {booking && !booking.deleted && (
          <DetailRow
            icon={IconUser}
            label={booking.guest_name}
            value={booking.address}
            onPress={() =>
              navigation.navigate(
                'RentalDetail',
                { bookingId: booking.id },
                { pop: true }
              )
            }
          />
        )}
      </Card>
    </>
  );
}
