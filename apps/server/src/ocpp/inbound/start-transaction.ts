import { desc } from 'drizzle-orm';
import { updateConnector } from '../../chargers/updates';
import { changeStation } from '../../charging/changes';
import { settleObeyed } from '../../charging/outcomes';
import { batchByKey } from '../../db/batching';
import { anyOf } from '../../db/database';
import { transactions } from '../../db/schema';
import { digest } from '../../secrets';
import { endSession, openTransaction } from '../../sessions/lifecycle';
import { connectorNumbered } from './connectors';
import type { Handler } from './handler';
import { figure, lenient, plausibleTime, SAME_MOMENT_MS, word } from './payloads';

const Payload = lenient({ connectorId: figure, meterStart: figure, timestamp: word });

/** Only the newest transaction with each fingerprint. */
const loadByFingerprint = batchByKey(
  (db, fingerprints) =>
    db
      .selectDistinctOn([transactions.fingerprint])
      .from(transactions)
      .where(anyOf(transactions.fingerprint, fingerprints))
      .orderBy(transactions.fingerprint, desc(transactions.id)),
  (transaction) => transaction.fingerprint,
);

export const startTransaction: Handler = (outside, { charger, payload, arrivedAt }) =>
  changeStation(outside, charger, async (context, station) => {
    const { connectorId = 1, meterStart = 0, timestamp } = Payload.parse(payload);
    const connector = await connectorNumbered(context, station, connectorId);
    if (!connector) return { transactionId: 0, idTagInfo: { status: 'Invalid' } };
    const accept = ({ id }: { id: number }) => ({
      transactionId: id,
      idTagInfo: { status: 'Accepted' },
    });

    const statedAt = plausibleTime(timestamp, arrivedAt, station.location.timeZone);
    const fingerprint = digest(JSON.stringify([connector.id, meterStart, timestamp]));
    const [duplicate] = await loadByFingerprint(context.db, fingerprint);
    // With no clock and a meter that counts from zero, every start of a charger looks the same.
    if (duplicate && (statedAt !== undefined || duplicate.closedAt === null))
      return accept(duplicate);

    const startedAt = statedAt ?? arrivedAt;
    const wasPaused = connector.sessionId !== null;
    if (connector.transaction) await endSession(context, connector, 'Other');
    const transaction = await openTransaction(context, connector, {
      startedAt,
      meterStartWh: meterStart,
      fingerprint,
    });

    await settleObeyed(context, connector, 'start');

    // Not every charger follows up with a status. One that is newer than this start stands.
    const { status, statusAt } = connector;
    const wasIdle = status === 'available' || status === 'finishing' || wasPaused;
    if (status === 'preparing' || (wasIdle && statusAt <= startedAt + SAME_MOMENT_MS)) {
      await updateConnector(context, connector, { status: 'charging', statusAt: startedAt });
    }
    return accept(transaction);
  });
