import { useTranslation } from 'react-i18next';
import { useLeaveLocationMutation } from '@/store/api/locations-api';
import { ConfirmButton } from '..';
import type { LocationProps } from '../screen/LocationScreen';

export function LeaveLocationButton({ location, onLeft }: LocationProps & { onLeft?: () => void }) {
  const { t } = useTranslation();
  const [leaveLocation] = useLeaveLocationMutation();
  return (
    <ConfirmButton
      icon="exit-outline"
      label={t('members.leave')}
      title={t('members.leaveTitle', { name: location.name })}
      text={t('members.leaveText')}
      onConfirm={() => leaveLocation(location.id).unwrap().then(onLeft)}
    />
  );
}
