import { useTranslation } from 'react-i18next';
import { Screen, StackHeader } from '@/components';
import { CodeForm } from '@/components/domain/CodeForm';
import { useLanguage } from '@/hooks/use-language';
import type { ScreenProps } from '@/navigation/routes';
import { useVerifyCodeMutation } from '@/store/api/auth-api';
import { signedIn } from '@/store/auth-slice';
import { useAppDispatch } from '@/store/hooks';

export function CodeScreen({ route }: ScreenProps<'Code'>) {
  const { email, isPasswordForgotten } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const [verifyCode] = useVerifyCodeMutation();

  async function signInWithCode({ code }: { code: string }) {
    const reply = await verifyCode({ email, code, language }).unwrap();
    dispatch(signedIn({ ...reply, isPasswordForgotten }));
  }

  return (
    <Screen header={<StackHeader title={t('auth.signIn')} />}>
      <CodeForm email={email} onSubmit={signInWithCode} />
    </Screen>
  );
}
