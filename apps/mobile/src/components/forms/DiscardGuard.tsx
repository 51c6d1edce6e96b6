import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../base/Button';
import { Text } from '../base/Text';
import { Sheet } from '../sheets/Sheet';

/** Asks before a back gesture or button leaves a screen whose form has unsaved input. */
export function DiscardGuard({ form }: { form: { isDirty: boolean; isSubmitting: boolean } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const hasUnsavedInput = form.isDirty && !form.isSubmitting;
  usePreventRemove(hasUnsavedInput && navigation.canGoBack(), ({ data }) =>
    setBlockedAction(data.action),
  );

  const closeSheet = () => setBlockedAction(undefined);
  function discardChanges() {
    closeSheet();
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <Sheet
      sheet={{ isOpen: blockedAction !== undefined, close: closeSheet }}
      title={t('discard.title')}
    >
      <Text tone="neutral">{t('discard.text')}</Text>
      <Button label={t('discard.confirm')} tone="red" onPress={discardChanges} />
      <Button label={t('discard.cancel')} variant="tinted" tone="neutral" onPress={closeSheet} />
    </Sheet>
  );
}
