import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream } from 'pino';

/** Drizzle's errors quote the query's parameters, and PostgreSQL's `detail` quotes rows: both can hold secrets. */
function withoutData(thrown: unknown) {
  const error = thrown instanceof DrizzleQueryError ? thrown.cause : thrown;
  return error instanceof Error
    ? { type: error.name, message: error.message, stack: error.stack }
    : {};
}

export const createLog = (level: string, destination?: DestinationStream) =>
  pino({ level, serializers: { err: withoutData } }, destination);
