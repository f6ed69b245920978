import type { ReactElement, ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';

import { LayoutBody, type LayoutBodyProps } from './LayoutBody';
import { BottomInsetContext, useBottomPadding } from './insets';

export interface FooterLayoutProps extends LayoutBodyProps {
  /** Actions pinned above the home indicator or the keyboard. */
  footer?: ReactNode;
}

/** A `LayoutBody` with an optional pinned footer. */
export function FooterLayout({
  footer,
  ...bodyProps
}: FooterLayoutProps): ReactElement {
  const { colors } = useAppTheme();
  const paddingBottom = useBottomPadding();
  const borderColor =
    bodyProps.layout === 'fit' ? colors.transparent : colors.border;

  return (
    <>
      <BottomInsetContext
        value={footer ? spacing.lg : paddingBottom + spacing.xs}
      >
        <LayoutBody {...bodyProps} />
      </BottomInsetContext>
      {footer ? (
        <View style={[styles.footer, { paddingBottom, borderColor }]}>
          {footer}
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm + spacing.xxs,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});
