import type { Charger, ConnectorState, Session } from '@lowtide/contract';
import { useTranslation } from 'react-i18next';
import type { Tone } from '@/theme';
import { Badge, type IconName } from '..';

export const CONNECTOR_STATE_STYLES: Record<ConnectorState, { tone: Tone; icon: IconName }> = {
  available: { tone: 'neutral', icon: 'ellipse-outline' },
  preparing: { tone: 'green', icon: 'link' },
  charging: { tone: 'blue', icon: 'flash' },
  suspended: { tone: 'green', icon: 'pause' },
  finishing: { tone: 'neutral', icon: 'stop' },
  faulted: { tone: 'red', icon: 'warning' },
  unavailable: { tone: 'amber', icon: 'ban' },
  unknown: { tone: 'amber', icon: 'help-circle' },
};

const CHARGER_STATUS_TONES: Record<Charger['status'], Tone> = {
  unpaired: 'neutral',
  online: 'green',
  offline: 'amber',
  faulted: 'red',
};

export function ConnectorBadge({ state }: { state: ConnectorState }) {
  const { t } = useTranslation();
  return <Badge label={t(`connector.states.${state}`)} tone={CONNECTOR_STATE_STYLES[state].tone} />;
}

export function ChargerBadge({ status }: Pick<Charger, 'status'>) {
  const { t } = useTranslation();
  return <Badge label={t(`charger.statuses.${status}`)} tone={CHARGER_STATUS_TONES[status]} />;
}

/** Renders nothing for an ordinary completed session. */
export function SessionBadge({ session }: { session: Session }) {
  const { t } = useTranslation();
  if (session.status === 'active') return <Badge label={t('sessions.active')} tone="blue" />;
  if (session.status === 'failed') return <Badge label={t('sessions.failed')} tone="red" />;
  return session.incomplete ? <Badge label={t('sessions.incomplete')} tone="amber" /> : null;
}
