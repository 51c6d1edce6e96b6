import { toIso } from '@lowtide/core';
import type { Context } from '../../context';
import { bootNotification } from './boot-notification';
import type { Handler } from './handler';
import { handleMeterValues } from './meter-values';
import { startTransaction } from './start-transaction';
import { statusNotification } from './status-notification';
import { stopTransaction } from './stop-transaction';

const noted = () => ({});

export const handlersByAction = new Map<string, Handler>(
  Object.entries({
    BootNotification: bootNotification,
    StatusNotification: statusNotification,
    StartTransaction: startTransaction,
    StopTransaction: stopTransaction,
    MeterValues: handleMeterValues,
    Heartbeat: (context: Context) => ({ currentTime: toIso(context.now()) }),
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
