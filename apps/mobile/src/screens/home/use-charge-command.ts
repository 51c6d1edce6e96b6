import type { DriverAction } from '@lowtide/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { chargersApi, useSendCommandMutation } from '@/store/api/chargers-api';
import { useIsOnline } from '@/store/hooks';

/** A fallback for a lost `command:update` event or a failed refetch. */
const POLL_INTERVAL_MS = 3000;

const { useQueryState, useQuerySubscription } = chargersApi.endpoints.getCommand;

/** Sends Start or Stop and follows its status. All callers with one `connectorId` share the state. */
export function useChargeCommand(connectorId: string) {
  const isOnline = useIsOnline();
  const [postCommand, request] = useSendCommandMutation({ fixedCacheKey: connectorId });
  const commandId = request.data?.id ?? skipToken;
  const { currentData: command = request.data } = useQueryState(commandId);
  const isPending = request.isLoading || command?.status === 'pending';
  useQuerySubscription(commandId, { pollingInterval: isPending ? POLL_INTERVAL_MS : 0 });
  return {
    command,
    isPending,
    canSend: isOnline && !isPending,
    requestError: request.error,
    sendCommand: (kind: DriverAction) => void postCommand({ connectorId, kind }),
    clearCommand: request.reset,
  };
}
