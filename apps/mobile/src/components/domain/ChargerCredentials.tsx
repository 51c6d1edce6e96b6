import type { Charger } from '@lowtide/contract';
import { useTranslation } from 'react-i18next';
import { CopyRow, DividedList } from '..';

/** What the owner types into the charger's own OCPP settings. */
export function ChargerCredentials({ charger }: { charger: Charger }) {
  const { t } = useTranslation();
  const { ocppUrl, ocppId, password, passwordRequired } = charger;
  return (
    <DividedList>
      <CopyRow label={t('charger.serverAddress')} value={ocppUrl} />
      {ocppId !== null && <CopyRow label={t('charger.id')} value={ocppId} />}
      {password !== null && (
        <CopyRow
          label={t(passwordRequired ? 'charger.password' : 'charger.optionalPassword')}
          value={password}
        />
      )}
    </DividedList>
  );
}
