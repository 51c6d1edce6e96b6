import type { Language } from '@lowtide/contract';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/hooks/use-language';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { preferencesChanged } from '@/store/preferences-slice';
import type { Appearance } from '@/theme';
import { ChoiceTiles, Segments, Text, type Option } from '..';

const LANGUAGE_OPTIONS: Option<Language>[] = [
  { value: 'en', label: 'English' },
  { value: 'sv', label: 'Svenska' },
];

export function PreferenceControls() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentLanguage = useLanguage();
  const currentAppearance = useAppSelector(({ preferences }) => preferences.appearance);

  return (
    <>
      <Text variant="overline" tone="neutral">
        {t('more.language')}
      </Text>
      <Segments
        label={t('more.language')}
        options={LANGUAGE_OPTIONS}
        value={currentLanguage}
        onChange={(language) => dispatch(preferencesChanged({ language }))}
      />
      <Text variant="overline" tone="neutral">
        {t('more.appearance')}
      </Text>
      <ChoiceTiles<Appearance>
        label={t('more.appearance')}
        options={[
          { value: 'light', label: t('more.light'), icon: 'sunny', tone: 'amber' },
          { value: 'dark', label: t('more.dark'), icon: 'moon', tone: 'blue' },
          { value: 'system', label: t('more.system'), icon: 'phone-portrait', tone: 'green' },
        ]}
        value={currentAppearance}
        onChange={(appearance) => dispatch(preferencesChanged({ appearance }))}
      />
    </>
  );
}
