import { findPriceArea, priceAreas, type PriceArea } from '@lowtide/contract';
import { useTranslation } from 'react-i18next';
import { useGetMarketQuery } from '@/store/api/prices-api';

const listCountries = (area: PriceArea) => (area.code === 'DE-LU' ? ['DE', 'LU'] : [area.country]);

/** The countries, price areas and currencies that this server has prices for. */
export function useMarketOptions() {
  const { t, i18n } = useTranslation();
  const { data: market } = useGetMarketQuery();
  const areas = priceAreas.filter(({ code }) => !market || market.areas.includes(code));
  const currencies = market?.currencies ?? ['EUR'];

  // Hermes has no Intl.DisplayNames, so the translations list the countries.
  const getCountryName = (country: string) => t(`countries.${country}`, { defaultValue: country });

  const collator = new Intl.Collator(i18n.language);

  function toAreaOption(area: PriceArea) {
    const countryNames = listCountries(area).map(getCountryName).join(', ');
    const region: string = t(`regions.${area.code}`, { defaultValue: '' });
    const name = region ? `${countryNames}, ${region}` : countryNames;
    return { value: area.code, label: `${name} (${area.code})`, countryNames };
  }

  return {
    countryOptions: [...new Set(areas.flatMap(listCountries))]
      .map((country) => ({ value: country, label: getCountryName(country) }))
      .sort((a, b) => collator.compare(a.label, b.label)),
    currencyOptions: currencies.map((currency) => ({ value: currency, label: currency })),
    /** All areas if `country` is empty. */
    listAreaOptions: (country = '') =>
      areas
        .filter((area) => !country || listCountries(area).includes(country))
        .map(toAreaOption)
        .sort((a, b) => collator.compare(a.countryNames, b.countryNames)),
    getDefaultCurrency: (areaCode: string) =>
      currencies.find((currency) => currency === findPriceArea(areaCode)?.currency) ?? 'EUR',
  };
}
