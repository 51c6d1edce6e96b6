import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, ListRow, Screen, ScreenBody, Section, Text } from '@/components';
import { PreferenceControls } from '@/components/domain/PreferenceControls';
import { TabHeader } from '@/components/screen/TabHeader';
import { useGetUserQuery } from '@/store/api/account-api';

const LINKS = [
  { screen: 'Devices', key: 'devices', icon: 'hardware-chip-outline', tone: 'green' },
  { screen: 'Load', key: 'load', icon: 'speedometer-outline', tone: 'blue' },
  { screen: 'Members', key: 'members', icon: 'people-outline', tone: 'amber' },
  { screen: 'Notifications', key: 'notifications', icon: 'notifications-outline', tone: 'red' },
] as const;

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: user } = useGetUserQuery();
  return (
    <Screen header={<TabHeader title={t('tabs.More')} />}>
      <ScreenBody>
        <Section>
          <ListRow
            leading={<Avatar name={user?.displayName ?? user?.email ?? ''} size={56} />}
            title={user?.displayName ?? t('account.title')}
            subtitle={user?.email}
            onPress={() => navigation.navigate('Account')}
          />
        </Section>
        <Section>
          {LINKS.map(({ screen, key, icon, tone }) => (
            <ListRow
              key={key}
              icon={icon}
              tone={tone}
              title={t(`${key}.title`)}
              subtitle={t(`${key}.subtitle`)}
              onPress={() => navigation.navigate(screen)}
            />
          ))}
        </Section>
        <Card>
          <PreferenceControls />
        </Card>
        <Text variant="caption" tone="neutral" align="center">
          {t('more.version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScreenBody>
    </Screen>
  );
}
