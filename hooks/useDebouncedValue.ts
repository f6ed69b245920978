import { useEffect, useState } from 'react';

import { useSession } from '@/contexts/sessionContext';

/** Returns the last `value` that stayed unchanged for `delayMs`. */
export function useDebouncedValue<Value>(value: Value, delayMs: number): Value {
  const { clock } = useSession().services;
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(
    () => clock.setTimer(() => setDebouncedValue(value), delayMs),
    [clock, delayMs, value]
  );

  return debouncedValue;
}
