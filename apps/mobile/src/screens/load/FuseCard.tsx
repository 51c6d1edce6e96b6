import { LocationPatch } from '@lowtide/contract';
import { availableAmps, availableKw, sum } from '@lowtide/core';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  Divider,
  FormSheet,
  IconButton,
  KeyFigure,
  Row,
  StatRow,
  useSheet,
} from '@/components';
import { FuseFields } from '@/components/domain/FuseFields';
import type { LocationProps } from '@/components/screen/LocationScreen';
import { useNumberFormatters } from '@/hooks/use-formatters';
import { useUpdateLocationMutation } from '@/store/api/locations-api';
import type { Reading } from '@/store/charger-cache';

export function FuseCard({ location, readings }: LocationProps & { readings: Reading[] }) {
  const { t } = useTranslation();
  const { formatKw, formatAmps } = useNumberFormatters();
  return (
    <Card>
      <Row align="flex-start">
        <Column grow>
          <KeyFigure
            label={t('load.mainFuse')}
            value={`${location.phases} × ${formatAmps(location.mainFuseAmps)}`}
          />
        </Column>
        {location.role === 'owner' && <EditFuseButton location={location} />}
      </Row>
      <Divider />
      <StatRow
        stats={[
          { label: t('load.available'), value: formatKw(availableKw(location)), tone: 'green' },
          { label: t('load.perPhase'), value: formatAmps(availableAmps(location)) },
          {
            label: t('load.inUse'),
            value: formatKw(sum(readings.map(({ currentKw }) => currentKw))),
            tone: 'blue',
          },
        ]}
      />
    </Card>
  );
}

function EditFuseButton({ location: { id, mainFuseAmps, phases } }: LocationProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const [updateLocation] = useUpdateLocationMutation();
  return (
    <>
      <IconButton
        icon="create-outline"
        tone="green"
        label={t('load.editFuse')}
        onPress={sheet.open}
      />
      <FormSheet
        sheet={sheet}
        title={t('load.editFuse')}
        schema={LocationPatch}
        defaultValues={{ mainFuseAmps: String(mainFuseAmps), phases }}
        onSubmit={(fields) => updateLocation({ id, ...fields }).unwrap()}
      >
        {({ control }) => <FuseFields control={control} />}
      </FormSheet>
    </>
  );
}
