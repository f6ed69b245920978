import type { ReactElement } from 'react';

import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';

import { formatProblems } from '@/components/inspections/formatProblems';
import { Badge } from '@/components/ui/Badge';
import type { Inspection } from '@/domain/inspections/types';
import { t } from '@/translation';

interface ProblemBadgeProps {
  inspection: Inspection;
}

/** Names what the driver reported. Renders nothing for a clean inspection. */
export function ProblemBadge({
  inspection,
}: ProblemBadgeProps): ReactElement | null {
  const label =
    formatProblems(inspection) ||
    (inspection.note.trim() && t('evidence.noteOnly'));

  return label ? (
    <Badge
      label={label}
      tone="warning"
      icon={IconAlertTriangle}
    />
  ) : null;
}
