import type { Ledger } from '../schema';

export interface CommandContext {
  now: Date;
  createId: () => string;
}

export interface InsufficientStockError {
  code: 'insufficientStock';
  jarId: string;
  /** The jar's stock on the shelf. */
  availableQuantity: number;
  /** The index in the input of the line to correct. */
  lineIndex: number;
  /** The most that this line can take, if it was saved before; else null. */
  maximumLineQuantity: number | null;
}

export type CommandError =
  | InsufficientStockError
  | {
      code:
        | 'notFound'
        | 'jarArchived'
        | 'jarInUse'
        | 'stockLimitExceeded'
        | 'returnDateInFuture'
        | 'stepChanged';
    };

export type CommandResult = { ok: true; ledger: Ledger } | { ok: false; error: CommandError };

/**
 * A pure function to the next ledger, or to an error that the user can act on. Input that no form
 * can produce throws instead: each command parses the rows it creates with their storage schema,
 * so a ledger that would not load is never written.
 */
export type Command<Input> = (
  ledger: Ledger,
  input: Input,
  context: CommandContext,
) => CommandResult;

export function createSuccess(ledger: Ledger): CommandResult {
  return { ok: true, ledger };
}

export function createFailure(error: CommandError): CommandResult {
  return { ok: false, error };
}

/** Applies `command` to each input in turn; the first error cancels all of them. */
export function applyToEach<Input>(
  command: Command<Input>,
  ledger: Ledger,
  inputs: readonly Input[],
  context: CommandContext,
): CommandResult {
  return inputs.reduce<CommandResult>(
    (result, input) => (result.ok ? command(result.ledger, input, context) : result),
    createSuccess(ledger),
  );
}
