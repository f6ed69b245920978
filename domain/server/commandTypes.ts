import type { commands } from '@/domain/commands';

export type CommandName = keyof typeof commands;

type CommandHandler<N extends CommandName> = (typeof commands)[N]['handler'];

type HandlerResult<N extends CommandName> =
  ReturnType<CommandHandler<N>> extends Promise<infer Result> ? Result : never;

export type CommandInput<N extends CommandName> = Parameters<
  CommandHandler<N>
>[1];

/** Refusals that any command can return before its handler runs. */
export type CommandRefusal =
  | { ok: false; code: 'forbidden' }
  | { ok: false; code: 'invalid_input'; field: string };

export type CommandResult<N extends CommandName> =
  HandlerResult<N> | CommandRefusal;
