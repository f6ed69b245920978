// The package's export map points per-icon types at a directory that it does not ship.
declare module '@tabler/icons-react-native/*' {
  import type { ComponentType } from 'react';

  const TablerIcon: ComponentType<{
    size?: number;
    color?: string;
    strokeWidth?: number;
  }>;
  export default TablerIcon;
}
