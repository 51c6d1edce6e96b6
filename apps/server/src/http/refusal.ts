import { refusals, type ErrorCode, type ErrorReply } from '@lowtide/contract';

/** Thrown to answer a request with one of the contract's error codes. */
export class Refusal extends Error {
  readonly status: number;
  readonly reply: ErrorReply;

  /** `fields` names the one field to blame, or gives a message for each of several. */
  constructor(
    code: ErrorCode,
    fields?: string | Record<string, string>,
    readonly retryAfterSeconds?: number,
  ) {
    const [status, message] = refusals[code];
    super(message);
    this.status = status;
    this.reply =
      typeof fields === 'object'
        ? {
            code,
            message: Object.entries(fields)
              .map(([name, text]) => `${name}: ${text}`)
              .join(' '),
            fields,
          }
        : { code, message, fields: fields ? { [fields]: message } : undefined };
  }
}

export function orNotFound<Found>(found: Found | null | undefined): Found {
  if (found == null) throw new Refusal('notFound');
  return found;
}
