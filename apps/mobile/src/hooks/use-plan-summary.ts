import type { Location, Outlook, Plan } from '@lowtide/contract';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components';
import type { Tone } from '@/theme';
import { listChargingPeriods } from '@/utils/charging-periods';
import { useDateFormatters, useNumberFormatters } from './use-formatters';
import { useNow } from './use-now';

interface OutlookStyle {
  icon: IconName;
  tone: Tone;
}

const CHARGING: OutlookStyle = { icon: 'flash', tone: 'blue' };
const WAITING: OutlookStyle = { icon: 'time', tone: 'green' };
const DONE: OutlookStyle = { icon: 'checkmark-circle', tone: 'green' };
const IDLE: OutlookStyle = { icon: 'information-circle', tone: 'neutral' };
const WARNING: OutlookStyle = { icon: 'warning', tone: 'amber' };
const FAULT: OutlookStyle = { icon: 'alert-circle', tone: 'red' };

const STYLES_BY_OUTLOOK: Record<Outlook, OutlookStyle> = {
  offline: WARNING,
  faulted: FAULT,
  unavailable: WARNING,
  unplugged: IDLE,
  manual: CHARGING,
  selfStarted: CHARGING,
  immediate: CHARGING,
  underLimit: CHARGING,
  forTarget: CHARGING,
  shortOfTime: WARNING,
  pricesMissing: WARNING,
  scheduled: CHARGING,
  solar: CHARGING,
  waitingForPrice: WAITING,
  waitingForSchedule: WAITING,
  waitingForSun: WAITING,
  waitingForThreePhases: WAITING,
  waitingForFuse: WAITING,
  full: DONE,
  targetReached: DONE,
  stopping: WARNING,
  stopped: WARNING,
  noMode: WARNING,
  nothingPlanned: WARNING,
  carAsleep: WARNING,
  needsReplug: WARNING,
  tooStrongForFuse: FAULT,
  notObeying: WARNING,
};

/** Says what `plan` does next and why. `targetText` is the part about the ready-by target. */
export function usePlanSummary(plan: Plan, { timeZone, currency }: Location) {
  const { t } = useTranslation();
  const now = useNow();
  const { formatTime, formatRelativeTime } = useDateFormatters(timeZone);
  const { formatMoney, formatKwh } = useNumberFormatters();
  const { outlook, target } = plan;
  const [nextPeriod] = listChargingPeriods(plan, now);

  function describeTarget() {
    if (!target) return '';
    const values = { time: formatTime(target.readyAt), energy: formatKwh(target.remainingKwh) };
    if (Date.parse(target.readyAt) <= now) return t('plan.overdue', values);
    if (target.shortfallKwh > 0)
      return t('plan.shortfall', { ...values, energy: formatKwh(target.shortfallKwh) });
    if (target.provisional || target.cost === null) return t('plan.provisional', values);
    return t(target.aboveLimit ? 'plan.readyAboveLimit' : 'plan.ready', {
      ...values,
      cost: formatMoney(target.cost, currency),
    });
  }

  const style = STYLES_BY_OUTLOOK[outlook];
  // While something blocks charging, the plan cannot promise its target.
  const isFollowingPlan = style === CHARGING || style === WAITING || outlook === 'shortOfTime';
  if (isFollowingPlan && plan.slots.length > 0 && !nextPeriod) {
    const text = t('plan.outdated');
    return { ...IDLE, text, reasonText: text, targetText: '' };
  }

  const reasonText = t(`plan.outlooks.${outlook}`, {
    start: formatRelativeTime(nextPeriod?.from ?? now, now),
    end: formatRelativeTime(nextPeriod?.to ?? now, now),
  });
  const targetText = describeTarget();
  return {
    ...(target?.shortfallKwh ? WARNING : style),
    reasonText,
    targetText,
    text: isFollowingPlan ? `${reasonText} ${targetText}`.trim() : reasonText,
  };
}
