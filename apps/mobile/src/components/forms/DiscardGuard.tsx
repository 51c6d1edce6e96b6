import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../base/Button';
import { Text } from '../base/Text';
import { Sheet } from '../sheets/Sheet';

interface DiscardGuardValue {
  setHasUnsavedInput: (hasUnsavedInput: boolean) => void;
  /** Calls `leaveForm` at once if there is no unsaved input, else after the user has confirmed. */
  confirmDiscard: (leaveForm: () => void) => void;
}

const DiscardGuardContext = createContext<DiscardGuardValue | null>(null);

/** Wraps a screen, and asks before the unsaved input of its form is discarded. */
export function DiscardGuard({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const [hasUnsavedInput, setHasUnsavedInput] = useState(false);
  const [request, setRequest] = useState<{ leaveForm: () => void }>();

  function confirmDiscard(leaveForm: () => void) {
    Keyboard.dismiss();
    if (hasUnsavedInput) setRequest({ leaveForm });
    else leaveForm();
  }

  const closeSheet = () => setRequest(undefined);
  function discardInput() {
    closeSheet();
    request?.leaveForm();
  }

  return (
    <DiscardGuardContext value={{ setHasUnsavedInput, confirmDiscard }}>
      {children}
      <Sheet
        sheet={{ isOpen: request !== undefined, close: closeSheet }}
        title={t('discard.title')}
      >
        <Text tone="neutral">{t('discard.text')}</Text>
        <Button label={t('discard.confirm')} tone="red" onPress={discardInput} />
        <Button label={t('discard.cancel')} variant="tinted" tone="neutral" onPress={closeSheet} />
      </Sheet>
    </DiscardGuardContext>
  );
}

export function useDiscardGuard() {
  const guard = use(DiscardGuardContext);
  if (!guard) throw new Error('useDiscardGuard was called outside a DiscardGuard.');
  return guard;
}

/** Reports the unsaved input of `form` to the guard, and routes back navigation through it. */
export function useGuardedForm(form: { isDirty: boolean; isSubmitting: boolean }) {
  const navigation = useNavigation();
  const { setHasUnsavedInput, confirmDiscard } = useDiscardGuard();
  const hasUnsavedInput = form.isDirty && !form.isSubmitting;

  useEffect(() => {
    setHasUnsavedInput(hasUnsavedInput);
    return () => setHasUnsavedInput(false);
  }, [setHasUnsavedInput, hasUnsavedInput]);

  usePreventRemove(hasUnsavedInput && navigation.canGoBack(), ({ data }) =>
    confirmDiscard(() => navigation.dispatch(data.action)),
  );
}
