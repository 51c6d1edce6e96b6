import type { Connector } from '@lowtide/contract';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Notice } from '@/components';
import { useIsOnline } from '@/store/hooks';
import { useChargeCommand } from './use-charge-command';

export function ChargeControls({ connector: { id, action } }: { connector: Connector }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { command, isPending, canSend, requestError, sendCommand, clearCommand } =
    useChargeCommand(id);

  // A failure is obsolete once the connector has left the state that the command was meant to change.
  const isObsolete = command !== undefined && !isPending && command.kind !== action;
  useEffect(() => {
    if (isObsolete) clearCommand();
  }, [isObsolete, clearCommand]);

  const kind = ((isPending && command?.kind) || action) === 'stop' ? 'stop' : 'start';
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
            onPress: () => sendCommand(kind),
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
