import type { PushGateway } from '@lowtide/contract';
import { run, type TaskList } from 'graphile-worker';
import type pg from 'pg';
import { issueCode } from './accounts/codes';
import { findAlert } from './alerts/alerts';
import type { Context } from './context';
import { silentWorker } from './db/database';
import { letters } from './mail/letters';
import type { SendMail } from './mail/mailer';
import type { Deliveries } from './mail/outbox';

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

  const runner = await run({
    pgPool,
    taskList: tasks as TaskList,
    concurrency: 4,
    noHandleSignals: true,
    parsedCronItems: [],
    logger: silentWorker,
  });
  runner.events.on('job:error', ({ job, error }) => {
    context.log.warn(
      { err: error, job: job.task_identifier },
      'A delivery failed and will be tried again',
    );
  });
  return runner;
}
