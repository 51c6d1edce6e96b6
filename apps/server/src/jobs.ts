import type { PushGateway } from '@lowtide/contract';
import { sql } from 'drizzle-orm';
import { run, type Runner, type TaskList } from 'graphile-worker';
import type pg from 'pg';
import { issueCode } from './accounts/codes';
import { findAlert } from './alerts/alerts';
import type { Context } from './context';
import { silentWorker } from './db/database';
import { letters } from './mail/letters';
import type { SendMail } from './mail/mailer';
import type { Deliveries } from './mail/outbox';

/** Longer than any job can run, given the SMTP timeouts. */
const LOCK_TIMEOUT = '3 minutes';

interface Channels {
  sendMail: SendMail;
  push?: PushGateway;
}

export async function startJobs(context: Context, pgPool: pg.Pool, { sendMail, push }: Channels) {
  const tasks: { [Kind in keyof Deliveries]: (payload: Deliveries[Kind]) => Promise<void> } = {
    // The code is made only now: it is never stored readable, and a delay does not shorten its life.
    code: async ({ email, language }) => {
      await sendMail({ to: email, ...letters[language].code(await issueCode(context, email)) });
    },
    invitation: async (invitation) => {
      await sendMail({
        to: invitation.email,
        ...letters[invitation.language].invitation(invitation),
      });
    },
    alert: async ({ alertId }) => {
      const { alert, recipient } = (await findAlert(context, alertId)) ?? {};
      if (!alert || !recipient) return;
      if (push) await push.notify(recipient.id, alert.kind, alert.text);
      else await sendMail({ to: recipient.email, subject: alert.title, text: alert.text });
    },
  };

  let runner: Runner | undefined;

  async function startRunner() {
    runner = await run({
      pgPool,
      taskList: tasks as TaskList,
      concurrency: 4,
      noHandleSignals: true,
      parsedCronItems: [],
      logger: silentWorker,
      // Without batching, a database error while recording a result is an unhandled rejection.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
    runner.events.once('stop', () => (runner = undefined));
    runner.events.on('job:error', ({ job, error }) => {
      context.log.warn({ err: error, job: job.task_identifier }, 'Job failed; retry scheduled');
    });
  }

  /**
   * The runner stops itself when it cannot record a job's result, and a killed process leaves its
   * jobs locked for four hours. This restarts the runner and releases those locks.
   */
  async function recoverJobs() {
    await context.db.execute(sql`
      select graphile_worker.force_unlock_workers(array(
        select locked_by from graphile_worker.jobs where locked_at < now() - ${LOCK_TIMEOUT}::interval))`);
    if (!runner) await startRunner();
  }

  await startRunner();
  return { recover: recoverJobs, stop: async () => runner?.stop() };
}
