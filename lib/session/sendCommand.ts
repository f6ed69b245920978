import type {
  CommandInput,
  CommandName,
  CommandResult,
} from '@/domain/server/commandTypes';
import { getBackendErrorKind } from '@/lib/services/backend';
import { runWithTimeout } from '@/lib/utils/runWithTimeout';

import type { SessionServices } from './types';

const COMMAND_TIMEOUT_MS = 20_000;

/** After `unreachable` the command may have run; repeating it is harmless. */
interface TransportFailure {
  ok: false;
  code: 'offline' | 'unreachable' | 'server_error';
}

export type CommandResponse<N extends CommandName> =
  CommandResult<N> | TransportFailure;

/** Runs a command on the server. Every failure is a result; it never rejects. */
export async function sendCommand<N extends CommandName>(
  {
    backend,
    clock,
    deviceStatus,
  }: Pick<SessionServices, 'backend' | 'clock' | 'deviceStatus'>,
  name: N,
  input: CommandInput<N>
): Promise<CommandResponse<N>> {
  if (!deviceStatus.getState().isConnected) {
    return { ok: false, code: 'offline' };
  }
  try {
    return await runWithTimeout(
      clock,
      COMMAND_TIMEOUT_MS,
      backend.executeCommand(name, input)
    );
  } catch (error) {
    const isNetworkError = getBackendErrorKind(error) === 'network';
    return { ok: false, code: isNetworkError ? 'unreachable' : 'server_error' };
  }
}
