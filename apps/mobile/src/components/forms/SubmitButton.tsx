import type { FormSubmission } from '@/hooks/use-schema-form';
import { useIsOffline } from '@/store/hooks';
import { Button, type ButtonProps } from '../base/Button';
import { Column } from '../base/layout';
import { Notice } from '../base/Notice';

/** Submits `form`, shows its form-level error, and is disabled while the app is offline. */
export function SubmitButton({
  form,
  disabled,
  ...props
}: { form: FormSubmission } & Omit<ButtonProps, 'onPress'>) {
  const isOffline = useIsOffline();
  return (
    <Column gap="sm">
      {form.formError !== undefined && <Notice tone="red" text={form.formError} />}
      <Button
        {...props}
        onPress={form.submitForm}
        isLoading={form.isSubmitting}
        disabled={disabled || isOffline}
      />
    </Column>
  );
}
