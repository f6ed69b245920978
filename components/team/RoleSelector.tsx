import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import IconHeadset from '@tabler/icons-react-native/IconHeadset';
import IconKey from '@tabler/icons-react-native/IconKey';
import IconSteeringWheel from '@tabler/icons-react-native/IconSteeringWheel';
import { useController } from 'react-hook-form';

import { Caption } from '@/components/ui/Caption';
import type { IconSource } from '@/components/ui/Icon';
import { OptionRow } from '@/components/ui/OptionRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/constants/theme';
import { ROLES, type Role } from '@/domain/users/types';
import { t } from '@/translation';

export const ROLE_ICONS: Record<Role, IconSource> = {
  driver: IconSteeringWheel,
  office: IconHeadset,
  owner: IconKey,
};

interface RoleSelectorProps {
  /** Disables the other roles. */
  isLastOwner?: boolean;
}

/** The `role` field of the surrounding `FormProvider`. */
export function RoleSelector({
  isLastOwner = false,
}: RoleSelectorProps): ReactElement {
  const { value, onChange } = useController<{ role: Role }>({
    name: 'role',
  }).field;

  return (
    <View
      role="radiogroup"
      aria-label={t('team.form.role')}
      style={styles.options}
    >
      <SectionHeader title={t('team.form.role')} />
      {isLastOwner && <Caption>{t('team.errors.last_owner')}</Caption>}
      {ROLES.map((role) => (
        <OptionRow
          key={role}
          role="radio"
          icon={ROLE_ICONS[role]}
          label={t(`common.roles.${role}`)}
          hint={t(`team.roleHints.${role}`)}
          checked={role === value}
          disabled={isLastOwner && role !== 'owner'}
          onPress={() => onChange(role)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
