import { ValidationError } from 'yup';

import { commands } from '@/domain/commands';
import type { ServerServices } from '@/domain/services/serverServices';

import type { CommandRefusal } from './commandTypes';
import type { Command, CommandOutcome } from './defineCommand';

/** The caller as their verified ID token describes them. */
export interface CallerToken {
  uid: string;
  role?: unknown;
  company_id?: unknown;
}

const FORBIDDEN: CommandRefusal = { ok: false, code: 'forbidden' };

const commandsByName = new Map<unknown, Command<unknown, CommandOutcome>>(
  Object.entries(commands)
);

/** Authorizes `token`, validates `input` and runs the command called `name`. */
export async function executeCommand(
  services: ServerServices,
  token: CallerToken | null,
  name: unknown,
  input: unknown
): Promise<CommandOutcome | CommandRefusal> {
  if (typeof token?.company_id !== 'string') return FORBIDDEN;

  const command = commandsByName.get(name);
  if (!command) return { ok: false, code: 'invalid_input', field: 'name' };

  // A token outlives a deactivation or a role change by up to an hour.
  const [caller, company] = await Promise.all([
    services.database.get('users', token.uid),
    services.database.get('companies', token.company_id),
  ]);
  if (
    !caller?.active ||
    caller.company_id !== company?.id ||
    caller.role !== token.role ||
    !command.roles.includes(caller.role)
  ) {
    return FORBIDDEN;
  }

  let validInput: unknown;
  try {
    validInput = await command.schema.validate(input, { stripUnknown: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return { ok: false, code: 'invalid_input', field: error.path ?? '' };
  }
  return command.handler({ ...services, caller, company }, validInput);
}
