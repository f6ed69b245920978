import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import IconPencil from '@tabler/icons-react-native/IconPencil';

import { ContactRows } from '@/components/team/ContactRows';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { spacing } from '@/constants/theme';
import { useData } from '@/hooks/useData';
import { t } from '@/translation';

export function ProfileCard(): ReactElement {
  const navigation = useNavigation();
  const user = useData((state) => state.user);
  const companyName = useData((state) => state.company.name);

  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <Avatar
          name={user.full_name}
          size="large"
        />
        <View style={styles.names}>
          <AppText
            variant="section"
            color="textHeading"
          >
            {user.full_name}
          </AppText>
          <Caption
            numberOfLines={2}
          >{`${t(`common.roles.${user.role}`)} · ${companyName}`}</Caption>
        </View>
      </View>
      <ContactRows user={user} />
      <Button
        variant="secondary"
        size="compact"
        icon={IconPencil}
        label={t('settings.editProfile')}
        onPress={() => navigation.navigate('EditProfile')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
});
