/** Sends one charger its commands and its setup, one call at a time and the driver's first. */
import { RESPONSE_TIMEOUT_MS, SECOND } from '@lowtide/core';
import ocppRpc, { RPCClient } from 'ocpp-rpc';
import pLimit from 'p-limit';
import { findCharger, type Station } from '../../chargers/stations';
import { changeAndPlan, changeStation, type ChargerRef } from '../../charging/changes';
import { claimCommand, deadlineOf, loadPendingCommands, PLANNER } from '../../charging/commands';
import { settleCommand, type Outcome } from '../../charging/outcomes';
import type { Context } from '../../context';
import type { CommandRow } from '../../db/schema';
import { lenient, word } from '../inbound/payloads';
import { messageFor } from './messages';
import { setUpCharger, type Ask } from './setup';

// Node cannot detect this CommonJS export as a named one.
const { RPCError } = ocppRpc;

const Answer = lenient({ status: word });

/** A disconnect this soon after a setup step is put down to that step. */
const AFTERSHOCK_MS = 3 * SECOND;

class LinkLost extends Error {}

export function createOutbox(
  context: Context,
  client: RPCClient,
  charger: ChargerRef,
  linkId: string,
) {
  const { now } = context;
  const oneAtATime = pLimit(1);
  const isOpen = () => client.state === RPCClient.OPEN;
  let hasNews = false;
  let inFlight: { command: CommandRow; abort: AbortController } | undefined;
  let suspect: { step: string; until: number } | undefined;

  async function send(command: CommandRow): Promise<Outcome> {
    const station = await findCharger(context, charger.id);
    const connector = station?.connectors.find(({ id }) => id === command.connectorId);
    const message = connector && messageFor(command, connector, now());
    const callTimeoutMs = deadlineOf(command) - now();
    if (!message) return command.schedule ? 'timeout' : 'accepted';
    if (callTimeoutMs <= 0) return 'timeout';

    inFlight = { command, abort: new AbortController() };
    try {
      const answer = await client.call(...message, {
        callTimeoutMs,
        signal: inFlight.abort.signal,
      });
      return Answer.parse(answer).status?.toLowerCase() === 'accepted' ? 'accepted' : 'rejected';
    } catch (error) {
      return error instanceof RPCError ? 'rejected' : 'timeout';
    } finally {
      inFlight = undefined;
    }
  }

  async function recordOutcome(command: CommandRow, outcome: Outcome) {
    async function settleAtStation(inside: Context, station: Station | undefined) {
      const connector = station?.connectors.find(({ id }) => id === command.connectorId);
      if (!connector) return;
      // While the call was in flight, the command may have been settled or taken over by a driver.
      const pending = await loadPendingCommands(inside, [charger]);
      const current = pending.find(({ id }) => id === command.id);
      if (current) await settleCommand(inside, connector, current, outcome);
    }
    if (!command.blocksDriver) return changeStation(context, charger, settleAtStation);
    return changeAndPlan(context, charger.locationId, async (inside) =>
      settleAtStation(inside, await findCharger(inside, charger.id)),
    );
  }

  async function sendCommands(driversOnly: boolean) {
    while (isOpen()) {
      hasNews = false;
      const command = await claimCommand(context, { chargerId: charger.id, linkId, driversOnly });
      if (!command) return;
      const outcome = await send(command);
      // A driver's command gets its full time: the charger may yet come back and show that it obeyed.
      if (outcome === 'timeout' && command.requestedBy !== PLANNER && now() < deadlineOf(command))
        continue;
      await recordOutcome(command, outcome);
    }
  }

  async function setUp() {
    const unanswered = new Set<string>();
    const ask: Ask = async (step, [action, payload]) => {
      if (hasNews) await sendCommands(true);
      if (!isOpen()) throw new LinkLost();
      if (unanswered.has(action)) return undefined;
      const answer = await client
        .call(action, payload, { callTimeoutMs: RESPONSE_TIMEOUT_MS })
        .catch((error: unknown) => {
          if (!(error instanceof RPCError)) unanswered.add(action);
        });
      if (suspect?.until !== Infinity)
        suspect = { step, until: unanswered.size > 0 ? Infinity : now() + AFTERSHOCK_MS };
      return answer;
    };
    await setUpCharger(context, charger, ask).catch((error: unknown) => {
      if (!(error instanceof LinkLost)) throw error;
    });
  }

  // Not background work, which is waited for: a charger may take its time to answer.
  const enqueue = (work: () => Promise<void>) =>
    void oneAtATime(work).catch((err: unknown) =>
      context.log.warn({ err }, 'A command could not be handled'),
    );

  function nudge() {
    hasNews = true;
    if (oneAtATime.pendingCount < 2) enqueue(() => sendCommands(false));
  }

  return {
    nudge,
    setUp() {
      enqueue(setUp);
      enqueue(() => sendCommands(false));
    },
    /** Stops waiting for an answer that is overdue, or that keeps a driver waiting. */
    hurry: (driverWaits: boolean) => {
      if (!inFlight) return;
      const { command, abort } = inFlight;
      const isInTheWay =
        driverWaits &&
        command.requestedBy === PLANNER &&
        now() - (command.sentAt ?? 0) >= RESPONSE_TIMEOUT_MS;
      if (isInTheWay || now() >= deadlineOf(command)) abort.abort();
    },
    /** The setup step to blame if the link drops now. */
    suspectStep: () => (suspect && now() < suspect.until ? suspect.step : undefined),
    drained: () => oneAtATime(() => undefined),
  };
}
