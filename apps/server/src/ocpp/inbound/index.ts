import { toIso } from '@lowtide/core';
import type { Context } from '../../context';
import { bootNotification } from './boot-notification';
import type { Handler } from './handler';
import { createMeterValues } from './meter-values';
import { startTransaction } from './start-transaction';
import { statusNotification } from './status-notification';
import { stopTransaction } from './stop-transaction';

const noted = () => ({});

export const createHandlers = (context: Context) =>
  new Map<string, Handler>(
    Object.entries({
      BootNotification: bootNotification,
      StatusNotification: statusNotification,
      StartTransaction: startTransaction,
      StopTransaction: stopTransaction,
      MeterValues: createMeterValues(context),
      Heartbeat: () => ({ currentTime: toIso(context.now()) }),
      // Whoever can reach a home charger's cable may use it.
      Authorize: () => ({ idTagInfo: { status: 'Accepted' } }),
      DataTransfer: () => ({ status: 'UnknownVendorId' }),
      DiagnosticsStatusNotification: noted,
      FirmwareStatusNotification: noted,
      SignedFirmwareStatusNotification: noted,
      LogStatusNotification: noted,
      SecurityEventNotification: noted,
    }),
  );
