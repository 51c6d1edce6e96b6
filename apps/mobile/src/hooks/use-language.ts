import { Language } from '@lowtide/contract';
import { useLocales } from 'expo-localization';
import { useAppSelector } from '@/store/hooks';

/** The chosen language, else the device's first supported one, else English. */
export function useLanguage(): Language {
  const chosenLanguage = useAppSelector(({ preferences }) => preferences.language);
  const [deviceLanguage = 'en'] = useLocales().flatMap(
    ({ languageCode }) => Language.safeParse(languageCode).data ?? [],
  );
  return chosenLanguage ?? deviceLanguage;
}
