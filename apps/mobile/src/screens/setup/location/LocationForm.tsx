import { findPriceArea, limits, LocationInput, type Location } from '@lowtide/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  CardTitle,
  EqualColumns,
  Intro,
  Notice,
  ScreenBody,
  SelectField,
  SubmitButton,
  Text,
  TextField,
} from '@/components';
import { CoordinatesFields } from '@/components/domain/CoordinatesFields';
import { FuseFields } from '@/components/domain/FuseFields';
import { OwnerOnlyNotice } from '@/components/domain/OwnerOnlyNotice';
import { useGuardedForm } from '@/components/forms/DiscardGuard';
import { useNumberFormatters } from '@/hooks/use-formatters';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useCreateLocationMutation, useUpdateLocationMutation } from '@/store/api/locations-api';
import { LocationActions } from './LocationActions';
import { useMarketOptions } from './use-market-options';

/** Edits `location`, or creates one if it is undefined. */
export function LocationForm({ location, onDone }: { location?: Location; onDone: () => void }) {
  const { t } = useTranslation();
  const { formatInput, formatPriceUnit } = useNumberFormatters();
  const market = useMarketOptions();
  const [createLocation] = useCreateLocationMutation();
  const [updateLocation] = useUpdateLocationMutation();

  const form = useSchemaForm({
    schema: LocationInput,
    defaultValues: {
      name: location?.name ?? t('location.defaultName'),
      country: location?.country ?? '',
      priceArea: location?.priceArea ?? '',
      currency: location?.currency ?? 'EUR',
      gridFeePerKwh: formatInput(location?.gridFeePerKwh ?? 0),
      mainFuseAmps: formatInput(location?.mainFuseAmps ?? 16),
      phases: location?.phases ?? 3,
      lat: formatInput(location?.lat),
      lon: formatInput(location?.lon),
    },
    onSubmit: (fields) =>
      (location ? updateLocation({ id: location.id, ...fields }) : createLocation(fields))
        .unwrap()
        .then(onDone),
  });
  useGuardedForm(form);
  const [country, currency] = useWatch({ control: form.control, name: ['country', 'currency'] });
  const field = { control: form.control, readOnly: location?.role === 'member' };

  // A select field cannot take focus, so its error may be off screen.
  const formError = form.formState.errors.priceArea ? t('problems.priceArea') : form.formError;

  function selectArea(priceArea: string) {
    form.fillFields({ priceArea, country: country || findPriceArea(priceArea)?.country });
    // An existing location keeps its currency, because its fee and price limit are stated in it.
    if (!location) form.fillFields({ currency: market.getDefaultCurrency(priceArea) });
  }

  function selectCountry(selectedCountry: string) {
    const [firstArea, ...otherAreas] = market.listAreaOptions(selectedCountry);
    selectArea(firstArea && otherAreas.length === 0 ? firstArea.value : '');
    form.fillFields({ country: selectedCountry });
  }

  return (
    <ScreenBody
      footer={
        !field.readOnly && (
          <SubmitButton
            form={{ ...form, formError }}
            label={t(location ? 'common.save' : 'common.continue')}
          />
        )
      }
    >
      {location ? (
        <OwnerOnlyNotice location={location} />
      ) : (
        <Intro title={t('location.headline')} text={t('location.intro')} />
      )}
      <Card>
        <TextField {...field} name="name" label={t('location.name')} />
        <SelectField
          {...field}
          name="country"
          label={t('location.country')}
          options={market.countryOptions}
          onSelect={selectCountry}
        />
        <SelectField
          {...field}
          name="priceArea"
          label={t('location.priceArea')}
          options={market.listAreaOptions(country)}
          onSelect={selectArea}
        />
        <EqualColumns>
          <TextField
            {...field}
            name="gridFeePerKwh"
            label={t('location.gridFee')}
            kind="decimal"
            unit={formatPriceUnit(currency)}
          />
          <SelectField
            {...field}
            name="currency"
            label={t('location.currency')}
            options={market.currencyOptions}
          />
        </EqualColumns>
        <Text variant="caption" tone="neutral">
          {t('location.gridFeeHint')}
        </Text>
        {location && currency !== location.currency && (
          <Notice
            tone="amber"
            text={t('location.currencyChanged', { currency, max: limits.maxPriceLimit })}
          />
        )}
      </Card>
      <Card>
        <FuseFields {...field} />
      </Card>
      <Card>
        <CardTitle title={t('coordinates.title')} />
        <Text tone="neutral">{t('coordinates.text')}</Text>
        <CoordinatesFields {...field} />
      </Card>
      {location && <LocationActions location={location} />}
    </ScreenBody>
  );
}
