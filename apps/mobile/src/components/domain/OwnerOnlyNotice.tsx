import { useTranslation } from 'react-i18next';
import { Notice } from '..';
import type { LocationProps } from '../screen/LocationScreen';

/** Tells a member why the settings are read-only. Renders nothing for the owner. */
export function OwnerOnlyNotice({ location }: LocationProps) {
  const { t } = useTranslation();
  if (location.role === 'owner') return null;
  return <Notice tone="blue" icon="lock-closed-outline" text={t('members.readOnly')} />;
}
