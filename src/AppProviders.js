import {QueryClientProvider} from '@tanstack/react-query';
import {observer} from 'mobx-react-lite';
import {useLayoutEffect} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, StyleSheet, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {ConfirmProvider, ToastHost} from './components';
import {FormattersProvider} from './hooks/useFormatters';
import {StoreProvider, useStores} from './hooks/useStores';
import {i18n} from './locales/i18n';
import {ThemeProvider} from './theme';

/** Applies the company's colours and currency, and the user's language. */
const AppearanceProviders = observer(function AppearanceProviders({children}) {
  const {session, preferences} = useStores();
  const isDark = useColorScheme() === 'dark';
  const language = preferences.resolvedLanguage;

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider
        primaryColor={session.company?.primaryColor}
        secondaryColor={session.company?.secondaryColor}
        colorScheme={isDark ? 'dark' : 'light'}
      >
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <FormattersProvider
          language={language}
          currency={session.company?.currency}
        >
          {children}
        </FormattersProvider>
      </ThemeProvider>
    </I18nextProvider>
  );
});

export function AppProviders({rootStore, children}) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StoreProvider rootStore={rootStore}>
          <QueryClientProvider client={rootStore.queryClient}>
            <AppearanceProviders>
              <ConfirmProvider>{children}</ConfirmProvider>
              <ToastHost />
            </AppearanceProviders>
          </QueryClientProvider>
        </StoreProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
});
