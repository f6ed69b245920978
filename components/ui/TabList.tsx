import type { ReactElement } from 'react';

import { Platform, View, type ViewProps } from 'react-native';

// iOS ignores the `tablist` and `tab` roles. VoiceOver calls a control a tab
// when its native parent has the `tabbar` role, which Android rejects.
const ROLE_PROPS: ViewProps =
  Platform.OS === 'ios'
    ? { accessibilityRole: 'tabbar', collapsable: false }
    : { role: 'tablist' };

/** The parent of controls with the `tab` role. */
export function TabList(viewProps: ViewProps): ReactElement {
  return (
    <View
      {...ROLE_PROPS}
      {...viewProps}
    />
  );
}
