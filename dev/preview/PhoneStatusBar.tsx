import { type ReactNode, useEffect, useState } from 'react';

import IconAntennaBars5 from '@tabler/icons-react-native/IconAntennaBars5';
import IconAntennaBarsOff from '@tabler/icons-react-native/IconAntennaBarsOff';
import IconBatteryFilled from '@tabler/icons-react-native/IconBatteryFilled';
import { useStore } from 'zustand';

import { standInDeviceStatus } from '@/dev/standIns/deviceControls';
import { SAMPLE_COMPANY } from '@/lib/demo/sample/sampleTeam';

const CLOCK_INTERVAL_MS = 10_000;

function formatCompanyClock(now: Date): string {
  return now
    .toLocaleTimeString('en-US', {
      timeStyle: 'short',
      timeZone: SAMPLE_COMPANY.timezone,
    })
    .replace(/\s[AP]M$/, '');
}

/** Draws the status bar and the home indicator over the safe-area insets. */
export function PhoneStatusBar(): ReactNode {
  const { isConnected } = useStore(standInDeviceStatus);
  const [now, setNow] = useState(() => new Date());
  const SignalIcon = isConnected ? IconAntennaBars5 : IconAntennaBarsOff;

  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <div
      className="system-bars"
      aria-hidden
    >
      <div className="status-bar">
        <time data-time={formatCompanyClock(now)} />
        <SignalIcon size={20} />
        <IconBatteryFilled size={22} />
      </div>
      <div className="home-indicator" />
    </div>
  );
}
