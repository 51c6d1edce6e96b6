import { ErrorReply } from '@lowtide/contract';
import type { TFunction } from 'i18next';
import { z } from 'zod';

const RequestError = z
  .object({
    code: ErrorReply.shape.code.or(z.enum(['network', 'unexpected'])),
    fields: ErrorReply.shape.fields,
  })
  .catch({ code: 'unexpected' });

/** Normalizes anything that a query or mutation can reject with. */
export const parseError = (error: unknown) => RequestError.parse(error);

export const describeError = (t: TFunction, error: unknown) =>
  t(`errors.${parseError(error).code}`);
