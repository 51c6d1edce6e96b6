import { toIso } from '@lowtide/core';
import { HEARTBEAT_SECONDS } from '../../chargers/presence';
import { updateConnector, updateStation } from '../../chargers/updates';
import { changeStation } from '../../charging/changes';
import { anyOf } from '../../db/database';
import { transactions } from '../../db/schema';
import type { Handler } from './handler';
import { lenient, word } from './payloads';

const Payload = lenient({ chargePointVendor: word, chargePointModel: word, firmwareVersion: word });

const firstForm = { profileForm: 'absolute', formAcceptedAt: null } as const;

export const bootNotification: Handler = async (outside, { charger, payload }) => {
  const {
    chargePointVendor: vendor = null,
    chargePointModel: model = null,
    firmwareVersion: firmware = null,
  } = Payload.parse(payload);

  await changeStation(outside, charger, async (context, station) => {
    // What was learnt of its habits held for the old firmware.
    const updated = station.firmware !== firmware && {
      ...firstForm,
      skippedSteps: [],
      zeroEndsTransaction: false,
    };
    const anotherChance = station.profileForm === 'none' && firstForm;
    await updateStation(context, station, {
      vendor,
      model,
      firmware,
      ...updated,
      ...anotherChance,
      configured: false,
    });

    // It may have lost its profiles and its transactions, or kept them.
    for (const connector of station.connectors) {
      await updateConnector(context, connector, {
        unanswered: connector.unanswered ?? connector.held,
        startSetback: null,
      });
    }
    const open = station.connectors.flatMap(({ transaction }) => transaction?.id ?? []);
    if (open.length > 0)
      await context.db
        .update(transactions)
        .set({ inDoubt: true })
        .where(anyOf(transactions.id, open));
  });
  return { status: 'Accepted', currentTime: toIso(outside.now()), interval: HEARTBEAT_SECONDS };
};
