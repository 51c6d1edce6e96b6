import type { Plan } from '@lowtide/contract';
import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { Card, ErrorNotice, Notice, Skeleton, Text } from '@/components';
import { PlanChart } from '@/components/charts/PlanChart';
import type { LocationProps } from '@/components/screen/LocationScreen';
import { usePlanSummary } from '@/hooks/use-plan-summary';
import { usePreviewStrategyQuery, type PreviewSettings } from '@/store/api/strategy-api';
import { useIsOffline } from '@/store/hooks';
import { SolarDayChart } from './SolarDayChart';

/** What `settings` would do, as computed by the server's planner. */
export function Preview({
  location,
  settings,
}: LocationProps & { settings: PreviewSettings | undefined }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();
  // `data` keeps the previous result during a fetch, so the chart does not flicker while typing.
  const {
    data: preview,
    error,
    refetch,
  } = usePreviewStrategyQuery(
    settings && isFocused && !isOffline ? { locationId: location.id, settings } : skipToken,
  );

  if (isOffline) return null;
  if (!settings) return <Notice icon="eye-outline" text={t('strategy.previewIncomplete')} />;
  if (error) return <ErrorNotice error={error} onRetry={() => void refetch()} />;
  if (!preview) return <Skeleton heights={[220]} />;

  return (
    <Card>
      {preview.solarDay ? (
        <SolarDayChart day={preview.solarDay} timeZone={location.timeZone} />
      ) : (
        <>
          <PlanChart
            title={t('strategy.preview')}
            location={location}
            plan={preview}
            priceLimit={settings.mode === 'priceLimit' ? settings.priceLimit : null}
          />
          <PlanVerdict location={location} plan={preview} />
        </>
      )}
    </Card>
  );
}

function PlanVerdict({ location, plan }: LocationProps & { plan: Plan }) {
  const { text, targetText, tone } = usePlanSummary(plan, location);
  if (tone === 'amber') return <Notice tone="amber" text={targetText || text} />;
  return targetText ? <Text tone="neutral">{targetText}</Text> : null;
}
