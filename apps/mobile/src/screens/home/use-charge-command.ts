import type { DriverAction } from '@lowtide/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { useGetCommandQuery, useSendCommandMutation } from '@/store/api/chargers-api';
import { useIsOnline } from '@/store/hooks';

/** Sends Start or Stop and follows its status. All callers with one `connectorId` share the state. */
export function useChargeCommand(connectorId: string) {
  const isOnline = useIsOnline();
  const [postCommand, request] = useSendCommandMutation({ fixedCacheKey: connectorId });
  const { currentData: command = request.data } = useGetCommandQuery(request.data?.id ?? skipToken);
  const isPending = request.isLoading || command?.status === 'pending';
  return {
    command,
    isPending,
    canSend: isOnline && !isPending,
    requestError: request.error,
    sendCommand: (kind: DriverAction) => void postCommand({ connectorId, kind }),
    clearCommand: request.reset,
  };
}
