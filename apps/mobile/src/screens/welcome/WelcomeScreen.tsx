import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  EqualColumns,
  IconButton,
  IconTile,
  Logo,
  Row,
  Screen,
  ScreenBody,
  Sheet,
  Text,
  useSheet,
} from '@/components';
import { PreferenceControls } from '@/components/domain/PreferenceControls';
import type { ScreenProps } from '@/navigation/routes';
import { PriceBanner } from './PriceBanner';

const FEATURES = [
  { key: 'ready', icon: 'alarm', tone: 'blue' },
  { key: 'fuse', icon: 'shield-checkmark', tone: 'amber' },
  { key: 'savings', icon: 'wallet', tone: 'green' },
] as const;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const preferencesSheet = useSheet();
  return (
    <Screen>
      <ScreenBody
        footer={
          <>
            <Button label={t('auth.createAccount')} onPress={() => navigation.navigate('SignUp')} />
            <Button
              label={t('auth.signIn')}
              variant="tinted"
              onPress={() => navigation.navigate('SignIn')}
            />
          </>
        }
      >
        <Row gap="md">
          <Logo size={36} />
          <Text variant="heading" grow>
            {t('common.appName')}
          </Text>
          <IconButton
            icon="settings-outline"
            label={t('more.preferences')}
            onPress={preferencesSheet.open}
          />
        </Row>
        <Column gap="xl" justify="center" style={{ flexGrow: 1 }}>
          <Column gap="sm">
            <Text role="heading" variant="headline" align="center">
              {t('welcome.headline')}
            </Text>
            <Text variant="lead" tone="neutral" align="center">
              {t('welcome.text')}
            </Text>
          </Column>
          <PriceBanner />
          <EqualColumns>
            {FEATURES.map(({ key, icon, tone }) => (
              <Column key={key} gap="sm" align="center">
                <IconTile name={icon} tone={tone} size={52} />
                <Text variant="tag" tone="neutral" align="center">
                  {t(`welcome.${key}`)}
                </Text>
              </Column>
            ))}
          </EqualColumns>
        </Column>
      </ScreenBody>
      <Sheet sheet={preferencesSheet} title={t('more.preferences')}>
        <PreferenceControls />
      </Sheet>
    </Screen>
  );
}
