import type { Location } from '@lowtide/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View } from 'react-native';
import StepIndicator from 'react-native-step-indicator';
import { Button, Screen, StackHeader } from '@/components';
import { useDiscardGuard } from '@/components/forms/DiscardGuard';
import { useCurrentLocation } from '@/hooks/use-current-location';
import { useGetChargersQuery } from '@/store/api/chargers-api';
import { promptClosed } from '@/store/auth-slice';
import { useAppDispatch } from '@/store/hooks';
import { spacing, typography, useColors } from '@/theme';
import { CarForm } from './car/CarForm';
import { ChargerSetup } from './charger/ChargerSetup';
import { PairedCharger } from './charger/PairedCharger';
import { LocationForm } from './location/LocationForm';

const STEPS = ['location', 'charger', 'car'] as const;

export function SetupScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [stepIndex, setStepIndex] = useState(0);
  const location = useCurrentLocation();
  const { confirmDiscard } = useDiscardGuard();
  const step = STEPS[stepIndex];

  const openPreviousStep = () => confirmDiscard(() => setStepIndex(stepIndex - 1));
  const handleBackPress = useEffectEvent(openPreviousStep);

  useEffect(() => {
    if (Platform.OS !== 'android' || stepIndex === 0) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  function advanceStep() {
    if (stepIndex < STEPS.length - 1) setStepIndex(stepIndex + 1);
    else dispatch(promptClosed('setup'));
  }

  return (
    <Screen
      header={
        <StackHeader
          title={t('setup.title')}
          onBack={stepIndex > 0 ? openPreviousStep : undefined}
          action={
            <Button
              variant="plain"
              label={t('common.skip')}
              onPress={() => confirmDiscard(advanceStep)}
            />
          }
        />
      }
    >
      <Progress stepIndex={stepIndex} />
      {step === 'location' && <LocationForm location={location} onDone={advanceStep} />}
      {step === 'charger' && <ChargerStep location={location} onDone={advanceStep} />}
      {step === 'car' && <CarForm onDone={advanceStep} />}
    </Screen>
  );
}

/** Shows the charger that is already paired, so that returning to this step does not add another. */
function ChargerStep({ location, onDone }: { location?: Location; onDone: () => void }) {
  const { currentData } = useGetChargersQuery(location?.id ?? skipToken);
  const charger = currentData?.chargers.find(({ connectors }) => connectors.length > 0);
  return charger ? (
    <PairedCharger charger={charger} onDone={onDone} />
  ) : (
    <ChargerSetup onDone={onDone} />
  );
}

function Progress({ stepIndex }: { stepIndex: number }) {
  const { t } = useTranslation();
  const { green, neutral, card, onStrong } = useColors();
  // StepIndicator copies `customStyles` into state whenever its identity changes.
  const customStyles = useMemo(
    () => ({
      stepIndicatorSize: 28,
      currentStepIndicatorSize: 32,
      separatorStrokeWidth: 2,
      stepStrokeWidth: 1,
      currentStepStrokeWidth: 2,
      stepStrokeCurrentColor: green.strong,
      stepStrokeFinishedColor: green.strong,
      stepStrokeUnFinishedColor: neutral.border,
      separatorFinishedColor: green.strong,
      separatorUnFinishedColor: neutral.border,
      stepIndicatorCurrentColor: green.tint,
      stepIndicatorFinishedColor: green.strong,
      stepIndicatorUnFinishedColor: card,
      stepIndicatorLabelCurrentColor: green.strong,
      stepIndicatorLabelFinishedColor: onStrong,
      stepIndicatorLabelUnFinishedColor: neutral.strong,
      stepIndicatorLabelFontSize: typography.body.fontSize,
      currentStepIndicatorLabelFontSize: typography.body.fontSize,
      labelSize: typography.caption.fontSize,
      labelColor: neutral.strong,
      currentStepLabelColor: green.strong,
    }),
    [green, neutral, card, onStrong],
  );

  return (
    <View
      accessible
      role="group"
      style={{ paddingBottom: spacing.sm }}
      aria-label={t('setup.progress', { step: stepIndex + 1, total: STEPS.length })}
    >
      <StepIndicator
        stepCount={STEPS.length}
        currentPosition={stepIndex}
        labels={STEPS.map((step) => t(`setup.${step}`))}
        customStyles={customStyles}
      />
    </View>
  );
}
