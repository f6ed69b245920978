import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FooterLayout } from '@/components/ui/FooterLayout';
import { useTopPadding } from '@/components/ui/insets';

interface RecoveryScreenProps {
  title: string;
  message: string;
  action: ButtonProps;
}

/** Fills the window when no other screen can be shown. */
export function RecoveryScreen({
  title,
  message,
  action,
}: RecoveryScreenProps): ReactElement {
  const paddingTop = useTopPadding();

  return (
    <View style={[styles.screen, { paddingTop }]}>
      <FooterLayout footer={<Button {...action} />}>
        <View style={styles.content}>
          <EmptyState
            title={title}
            message={message}
          />
        </View>
      </FooterLayout>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center' },
});
