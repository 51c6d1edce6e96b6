import { ProveEmailInput } from '@lowtide/contract';
import { SECOND } from '@lowtide/core';
import { useTranslation } from 'react-i18next';
import { useCountdown } from '@/hooks/use-countdown';
import { useLanguage } from '@/hooks/use-language';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useRequestCodeMutation } from '@/store/api/auth-api';
import { Button, ErrorNotice, Intro, ScreenBody, SubmitButton } from '..';
import { CodeField } from '../forms/CodeField';

const RESEND_DELAY_MS = 30 * SECOND;

/** Takes the code that was just mailed to `email`. */
export function CodeForm({
  email,
  onSubmit,
}: {
  email: string;
  onSubmit: (input: { code: string }) => Promise<unknown>;
}) {
  const { t } = useTranslation();
  const form = useSchemaForm({ schema: ProveEmailInput, defaultValues: { code: '' }, onSubmit });
  return (
    <ScreenBody gap="lg" footer={<SubmitButton form={form} label={t('auth.verify')} />}>
      <Intro title={t('auth.codeHeadline')} text={t('auth.codeText', { email })} />
      <CodeField control={form.control} onComplete={form.submitForm} />
      <ResendButton email={email} />
    </ScreenBody>
  );
}

function ResendButton({ email }: { email: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [requestCode, { error, isLoading }] = useRequestCodeMutation();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_MS);

  async function resendCode() {
    const result = await requestCode({ email, language });
    if (!result.error) restartCountdown();
  }

  return (
    <>
      <Button
        variant="plain"
        label={
          remainingSeconds > 0
            ? t('auth.resendIn', { seconds: remainingSeconds })
            : t('auth.resend')
        }
        disabled={remainingSeconds > 0}
        isLoading={isLoading}
        onPress={() => void resendCode()}
      />
      <ErrorNotice error={error} />
    </>
  );
}
