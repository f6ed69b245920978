import { useState } from 'react';

import { useSession } from '@/contexts/sessionContext';
import type { CommandInput, CommandName } from '@/domain/server/commandTypes';
import { type CommandResponse, sendCommand } from '@/lib/session/sendCommand';

export interface CommandHandle<N extends CommandName> {
  isPending: boolean;
  /** Never rejects. */
  execute: (input: CommandInput<N>) => Promise<CommandResponse<N>>;
}

export function useCommand<N extends CommandName>(name: N): CommandHandle<N> {
  const { services } = useSession();
  const [pendingCount, setPendingCount] = useState(0);

  return {
    isPending: pendingCount > 0,
    async execute(input) {
      setPendingCount((count) => count + 1);
      const response = await sendCommand(services, name, input);
      setPendingCount((count) => count - 1);
      return response;
    },
  };
}
