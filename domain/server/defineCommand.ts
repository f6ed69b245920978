import type { Company } from '@/domain/company/types';
import type { ServerServices } from '@/domain/services/serverServices';
import type { Role, User } from '@/domain/users/types';

export interface CommandContext extends ServerServices {
  /** An active user whose role the command allows. */
  caller: User;
  company: Company;
}

export type CommandOutcome = { ok: true } | { ok: false; code: string };

/** The result for an id that is unknown or belongs to another company. */
export const NOT_FOUND = { ok: false, code: 'not_found' } as const;
export type NotFound = typeof NOT_FOUND;

export interface Command<Input, Result extends CommandOutcome> {
  roles: readonly Role[];
  /** A yup schema. */
  schema: {
    validate(input: unknown, options: { stripUnknown: true }): Promise<Input>;
  };
  handler(context: CommandContext, input: Input): Promise<Result>;
}

/** Infers a command's input and result types from its schema and handler. */
export function defineCommand<Input, Result extends CommandOutcome>(
  command: Command<Input, Result>
): Command<Input, Result> {
  return command;
}
