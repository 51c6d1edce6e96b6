import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Notice } from '@/components';
import type { ConnectorSummary } from '@/store/charger-cache';
import { useIsOnline } from '@/store/hooks';
import { useChargeCommand } from './use-charge-command';

export function ChargeControls({
  connector: { id, action, pluggedInAt },
}: {
  connector: ConnectorSummary;
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { command, isPending, canSend, requestError, sendCommand, clearCommand } =
    useChargeCommand(id);

  // A failure is obsolete once the connector has started, stopped or been unplugged. Going offline is none of these.
  const clearObsoleteFailure = useEffectEvent(() => {
    if (!isPending && (action !== null || pluggedInAt === null)) clearCommand();
  });
  useEffect(() => clearObsoleteFailure(), [action, pluggedInAt]);

  const sentKind = command?.kind === 'stop' ? 'stop' : 'start';
  const kind = isPending && command ? sentKind : (action ?? 'start');
  const status = command?.status;
  return (
    <>
      <ErrorNotice error={requestError} />
      {(status === 'timeout' || status === 'rejected') && (
        <Notice
          tone="red"
          text={t(`home.failures.${status}`)}
          action={{
            label: t('common.retry'),
            disabled: !canSend,
            onPress: () => sendCommand(sentKind),
          }}
        />
      )}
      <Button
        label={t(isPending ? `home.pending.${kind}` : `home.${kind}`)}
        icon={kind === 'stop' ? 'stop' : 'flash'}
        tone={kind === 'stop' ? 'red' : 'green'}
        isLoading={isPending}
        disabled={!isOnline || action === null}
        onPress={() => sendCommand(kind)}
      />
    </>
  );
}
