import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { useLanguage } from '@/hooks/use-language';
import { i18n } from '@/i18n';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Adapters } from '@/services/adapters';
import { createAppStore } from '@/store';
import { useAppSelector } from '@/store/hooks';
import { useLiveUpdates } from '@/store/live-updates';
import { createStyles, sizes, ThemeProvider } from '@/theme';

void SplashScreen.preventAutoHideAsync();

/** `children` are drawn over the screens. */
export function App({ adapters, children }: PropsWithChildren<{ adapters: Adapters }>) {
  const [store] = useState(() => createAppStore(adapters));
  return (
    <Provider store={store}>
      <SafeAreaProvider>
        <RestoredApp>{children}</RestoredApp>
      </SafeAreaProvider>
    </Provider>
  );
}

/** Keeps the splash screen up until the token, the preferences and the cache have been read. */
function RestoredApp({ children }: PropsWithChildren) {
  const isRestored = useAppSelector(({ auth }) => auth.isRestored);
  const appearance = useAppSelector(({ preferences }) => preferences.appearance);
  const language = useLanguage();
  useLiveUpdates();

  useEffect(() => void i18n.changeLanguage(language), [language]);
  useEffect(() => {
    if (isRestored) SplashScreen.hide();
  }, [isRestored]);

  if (!isRestored) return null;
  return (
    <ThemeProvider appearance={appearance}>
      <CenteredColumn>
        <RootNavigator />
        {children}
      </CenteredColumn>
    </ThemeProvider>
  );
}

function CenteredColumn({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={styles.window}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth },
}));
