import { findCharger } from '../chargers/stations';
import { replaceLink, updateConnector, updateStation } from '../chargers/updates';
import { changeStation, type ChargerRef } from '../charging/changes';
import { loadPendingCommands } from '../charging/commands';
import { settleCommand } from '../charging/outcomes';
import type { Context } from '../context';

export const recordLinkOpened = (outside: Context, charger: ChargerRef, linkId: string) =>
  changeStation(outside, charger, async (context, station) => {
    await replaceLink(context, station, { linkId, online: true, lastSeenAt: context.now() });

    // No answer can come on the old socket, and the new one deserves a fresh try at once.
    const pending = await loadPendingCommands(context, [station]);
    for (const connector of station.connectors) {
      const lost = pending.find(
        (it) => it.connectorId === connector.id && it.schedule && it.sentAt !== null,
      );
      if (lost) await settleCommand(context, connector, lost, 'timeout');
      await updateConnector(context, connector, { limitSetback: null });
    }
  });

export async function recordLinkClosed(
  outside: Context,
  charger: ChargerRef,
  linkId: string,
  afterStep: string | undefined,
) {
  if (!(await findCharger(outside, charger.id))) return;
  await changeStation(outside, charger, async (context, station) => {
    if (station.linkId === linkId) await updateStation(context, station, { linkId: null });
    if (afterStep)
      await updateStation(context, station, { skippedSteps: [...station.skippedSteps, afterStep] });
  });
}
