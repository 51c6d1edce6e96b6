import { enGB } from 'date-fns/locale/en-GB';
import { sv } from 'date-fns/locale/sv';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createDateFormatters } from '@/i18n/date-format';
import { createNumberFormatters } from '@/i18n/number-format';

function useLocale() {
  return useTranslation().i18n.language === 'sv' ? sv : enGB;
}

export function useNumberFormatters() {
  const { code } = useLocale();
  return useMemo(() => createNumberFormatters(code), [code]);
}

export function useDateFormatters(timeZone: string) {
  const { t } = useTranslation();
  const locale = useLocale();
  return useMemo(() => createDateFormatters(t, locale, timeZone), [t, locale, timeZone]);
}
