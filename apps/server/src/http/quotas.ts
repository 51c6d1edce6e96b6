import type { ErrorCode } from '@lowtide/contract';
import type pg from 'pg';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import { digest } from '../secrets';
import { Refusal } from './refusal';

export type Quotas = ReturnType<typeof createQuotas>;

const quota = (code: ErrorCode, limiter: RateLimiterAbstract) => ({
  /** Counts one use, and refuses the request if that is one too many. */
  spend: (key: string) =>
    limiter.consume(digest(key)).catch((error: unknown) => {
      if (!(error instanceof RateLimiterRes)) throw error;
      throw new Refusal(code, undefined, Math.ceil(error.msBeforeNext / 1000));
    }),
  refund: (key: string) => limiter.reward(digest(key)),
  reset: (key: string) => limiter.delete(digest(key)),
});

/** Those that guard an account are counted in the database, so that they hold across processes. */
export function createQuotas(storeClient: pg.Pool) {
  const shared = (code: ErrorCode, points: number, minutes: number) =>
    quota(
      code,
      new RateLimiterPostgres({
        storeClient,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: code,
        points,
        duration: minutes * 60,
      }),
    );
  return {
    signIns: shared('tooManySignIns', 10, 15),
    mails: shared('tooManyMails', 5, 60),
    signUps: shared('tooManySignUps', 60, 60),
    requests: quota('tooManyRequests', new RateLimiterMemory({ points: 1200, duration: 60 })),
  };
}
