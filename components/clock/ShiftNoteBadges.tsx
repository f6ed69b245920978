import type { ReactElement } from 'react';

import IconClockPlay from '@tabler/icons-react-native/IconClockPlay';
import IconFlag from '@tabler/icons-react-native/IconFlag';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconRouteOff from '@tabler/icons-react-native/IconRouteOff';

import { Badge } from '@/components/ui/Badge';
import { BadgeRow } from '@/components/ui/BadgeRow';
import type { IconSource } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';
import type { ShiftNote } from '@/domain/shifts/shiftSummary';
import { t } from '@/translation';

const FLAG_STYLE = { tone: 'danger', icon: IconFlag } as const;
const NOTE_STYLES: Record<ShiftNote, { tone: Tone; icon: IconSource }> = {
  second_clock_in: FLAG_STYLE,
  too_long: FLAG_STYLE,
  deactivated: FLAG_STYLE,
  open: { tone: 'success', icon: IconClockPlay },
  mileage_incomplete: { tone: 'warning', icon: IconRouteOff },
  corrected: { tone: 'info', icon: IconPencil },
};

interface ShiftNoteBadgesProps {
  notes: ShiftNote[];
}

export function ShiftNoteBadges({ notes }: ShiftNoteBadgesProps): ReactElement {
  return (
    <BadgeRow>
      {notes.map((note) => (
        <Badge
          key={note}
          label={t(`clock.notes.${note}`)}
          {...NOTE_STYLES[note]}
        />
      ))}
    </BadgeRow>
  );
}
