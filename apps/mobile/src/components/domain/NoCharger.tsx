import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCurrentLocation } from '@/hooks/use-current-location';
import { EmptyState } from '..';

export function NoCharger() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isMember = useCurrentLocation()?.role === 'member';
  return (
    <EmptyState
      icon="flash-outline"
      title={t('charger.emptyTitle')}
      text={t(isMember ? 'charger.emptyTextForMember' : 'charger.emptyText')}
      action={
        isMember
          ? undefined
          : {
              label: t('charger.add'),
              icon: 'add',
              onPress: () => navigation.navigate('AddCharger'),
            }
      }
    />
  );
}
