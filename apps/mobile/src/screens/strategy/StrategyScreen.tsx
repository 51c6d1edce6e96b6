import type { Mode, Strategy } from '@lowtide/contract';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  CardTitle,
  ChoiceTiles,
  EmptyState,
  QueryBoundary,
  ScreenBody,
  SubmitButton,
  Text,
} from '@/components';
import { CoordinatesFields } from '@/components/domain/CoordinatesFields';
import { OwnerOnlyNotice } from '@/components/domain/OwnerOnlyNotice';
import { LocationScreen, type LocationProps } from '@/components/screen/LocationScreen';
import { useGetStrategyQuery } from '@/store/api/strategy-api';
import { PriceLimitFields, ScheduleFields, SolarFields } from './mode-fields';
import { Preview } from './Preview';
import { useStrategyForm } from './use-strategy-form';

const MODE_TILES = [
  { value: 'immediate', icon: 'flash', tone: 'blue' },
  { value: 'priceLimit', icon: 'pricetag', tone: 'green' },
  { value: 'solar', icon: 'sunny', tone: 'amber' },
  { value: 'scheduled', icon: 'time', tone: 'neutral' },
] as const;

export function StrategyScreen() {
  const { t } = useTranslation();
  return <LocationScreen isTab title={t('tabs.Strategy')} Content={StrategyLoader} />;
}

function StrategyLoader({ location }: LocationProps) {
  return (
    <QueryBoundary query={useGetStrategyQuery(location.id)} skeletonHeights={[88, 240, 200]}>
      {(strategy) => (
        <StrategyForm key={location.currency} location={location} strategy={strategy} />
      )}
    </QueryBoundary>
  );
}

function StrategyForm({ location, strategy }: LocationProps & { strategy: Strategy }) {
  const { t } = useTranslation();
  const { form, mode, needsCoordinates, settings } = useStrategyForm(location, strategy);
  const navigation = useNavigation();
  const readOnly = location.role !== 'owner';
  const fieldProps = { control: form.control, readOnly };
  const isSaved = strategy.mode !== null && !form.isDirty;

  // The input survives a change of tab, so the tab shows that it is not in force yet.
  useEffect(() => {
    navigation.setOptions({ tabBarBadge: form.isDirty ? t('strategy.unsaved') : undefined });
    return () => navigation.setOptions({ tabBarBadge: undefined });
  }, [navigation, form.isDirty, t]);

  if (readOnly && strategy.mode === null) {
    return (
      <ScreenBody>
        <EmptyState
          icon="options-outline"
          title={t('strategy.emptyTitle')}
          text={t('members.readOnly')}
        />
      </ScreenBody>
    );
  }

  return (
    <ScreenBody
      footer={
        !readOnly && (
          <SubmitButton
            form={form}
            label={t(isSaved ? 'common.saved' : 'common.save')}
            icon={isSaved ? 'checkmark' : undefined}
            disabled={isSaved}
          />
        )
      }
    >
      <OwnerOnlyNotice location={location} />
      <ChoiceTiles<Mode>
        label={t('home.mode')}
        options={MODE_TILES.map((tile) => ({ ...tile, label: t(`strategy.modes.${tile.value}`) }))}
        value={mode}
        disabled={readOnly}
        onChange={(value) => form.setValue('mode', value, { shouldDirty: true })}
      />
      {needsCoordinates && (
        <Card>
          <CardTitle title={t('strategy.coordinatesTitle')} />
          <Text tone="neutral">{t('strategy.coordinatesText')}</Text>
          <CoordinatesFields {...fieldProps} />
        </Card>
      )}
      <Card>
        <Text tone="neutral">{t(`strategy.descriptions.${mode}`)}</Text>
        {mode === 'priceLimit' && <PriceLimitFields {...fieldProps} location={location} />}
        {mode === 'solar' && <SolarFields {...fieldProps} />}
        {mode === 'scheduled' && <ScheduleFields {...fieldProps} />}
      </Card>
      <Preview location={location} settings={settings} />
    </ScreenBody>
  );
}
