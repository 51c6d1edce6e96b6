/** What a command's answer, or the lack of one, teaches about the charger. */
import type { DriverAction } from '@lowtide/contract';
import { highestOf, PROFILE_FORMS, succeededBy, type Schedule, type Setback } from '@lowtide/core';
import type { Station, StationConnector } from '../chargers/stations';
import { updateConnector, updateStation } from '../chargers/updates';
import type { Context } from '../context';
import { batchUpdates } from '../db/rows';
import { commands, type CommandRow } from '../db/schema';
import { loadPendingCommands, PLANNER, deleteUnsentCommands } from './commands';

export type Outcome = Exclude<CommandRow['status'], 'pending'>;

/** A form that has worked is given up only after this many refusals in a row. */
const REFUSALS_OF_PROVEN_FORM = 3;

const updateCommandRow = batchUpdates(commands);

const oneMore = (earlier: Setback | null, at: number, failed = true): Setback => ({
  tries: (earlier?.tries ?? 0) + 1,
  at,
  failed,
});

/** `command` must have been loaded as pending while the location was locked. */
export async function settleCommand(
  context: Context,
  connector: StationConnector,
  command: CommandRow,
  outcome: Outcome,
) {
  const { db, now, announce } = context;
  const { id } = command;
  await updateCommandRow(db, { id, status: outcome });
  if (command.schedule)
    return settleLimit(context, connector, command.schedule, outcome, command.sentAt !== null);

  const failed = outcome !== 'accepted';
  const setback = command.kind === 'start' ? 'startSetback' : 'stopSetback';
  await updateConnector(context, connector, {
    [setback]: oneMore(connector[setback], now(), failed),
  });
  if (command.requestedBy === PLANNER) return;
  if (command.kind === 'start' && !failed && connector.pluggedInAt !== null) {
    await updateConnector(context, connector, { override: 'start' });
  }
  announce({ about: 'command', locationId: connector.station.locationId, id });
}

async function settleLimit(
  context: Context,
  connector: StationConnector,
  schedule: Schedule,
  outcome: Outcome,
  wasSent: boolean,
) {
  const { station, held, unanswered } = connector;
  const now = context.now();
  const limitSetback = oneMore(connector.limitSetback, now);

  if (outcome === 'accepted') {
    await updateConnector(context, connector, {
      held: succeededBy(held, schedule, now),
      heldAt: now,
      unanswered: null,
      limitSetback: null,
    });
    await updateStation(context, station, { formAcceptedAt: station.formAcceptedAt ?? now });
  } else if (outcome === 'timeout') {
    // With no answer, it may be obeying the old limits or the new.
    const maybe = wasSent ? highestOf([schedule, unanswered ?? schedule], now) : unanswered;
    await updateConnector(context, connector, { unanswered: maybe, limitSetback });
  } else if (station.formAcceptedAt === null || limitSetback.tries >= REFUSALS_OF_PROVEN_FORM) {
    await tryNextForm(context, station);
  } else {
    await updateConnector(context, connector, { limitSetback });
  }
}

/** Until it accepts a limit again, the charger counts as having none. */
async function forgetLimits(context: Context, { connectors }: Station) {
  for (const connector of connectors) {
    await updateConnector(context, connector, {
      held: null,
      heldAt: null,
      unanswered: null,
      limitSetback: null,
    });
  }
}

export async function tryNextForm(context: Context, station: Station) {
  const profileForm = PROFILE_FORMS[PROFILE_FORMS.indexOf(station.profileForm) + 1] ?? 'none';
  // A pause left behind in an earlier form could hold a later charge back.
  await updateStation(context, station, {
    profileForm,
    formAcceptedAt: null,
    strayProfiles: profileForm === 'none' ? 'clearWhenSafe' : null,
  });
  await deleteUnsentCommands(context.db, station.id);
  // An answer to a profile in the old form must not count for or against the new form.
  for (const { id, schedule } of await loadPendingCommands(context, [station])) {
    if (schedule) await updateCommandRow(context.db, { id, status: 'timeout' });
  }
  await forgetLimits(context, station);
}

/**
 * A profile for one transaction can only be tried on a charger that the fuse lets start without a
 * limit. So that a spell of refusals does not shut the others out for good, each car starts afresh.
 */
export async function retryFirstForm(context: Context, station: Station) {
  if (station.profileForm === 'transaction' && station.formAcceptedAt === null)
    await updateStation(context, station, { profileForm: 'absolute' });
}

/** A transaction that starts or stops answers the command for it, even if the reply was lost. */
export async function settleObeyed(
  context: Context,
  connector: StationConnector,
  kind: DriverAction,
) {
  for (const command of await loadPendingCommands(context, [connector.station])) {
    const wasSent =
      command.connectorId === connector.id && command.kind === kind && command.sentAt !== null;
    if (wasSent) await settleCommand(context, connector, command, 'accepted');
  }
}
