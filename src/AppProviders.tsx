import { NavigationBar } from 'expo-navigation-bar';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { Provider as StoreProvider } from 'react-redux';

import { RecoveryScreen } from '@/features/shell/RecoveryScreen';
import { StorageFeedback } from '@/features/shell/StorageFeedback';
import { ServicesContext } from '@/services/ServicesContext';
import type { Services } from '@/services/types';
import { useAppSelector } from '@/state/hooks';
import { createAppStore } from '@/state/store';
import { THEMES } from '@/theme/themes';
import { DialogHost } from '@/ui/DialogHost';
import { ToastHost } from '@/ui/ToastHost';

/** Applies the theme setting to the app, the system bars and the window behind the screens. */
function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const themeSetting = useAppSelector((state) => state.settings.theme);
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[themeSetting === 'system' ? systemMode : themeSetting];
  const barContentStyle = theme.dark ? 'light' : 'dark';

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <PaperProvider theme={theme}>
      <StatusBar style={barContentStyle} />
      <NavigationBar style={barContentStyle} />
      <View style={[styles.root, { backgroundColor: theme.colors.background }]}>{children}</View>
    </PaperProvider>
  );
}

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const [store] = useState(() => createAppStore(services));
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <ThemeProvider>
              <ErrorBoundary FallbackComponent={RecoveryScreen} onError={hideSplashScreen}>
                <DialogHost>
                  <ToastHost>{children}</ToastHost>
                  <StorageFeedback />
                </DialogHost>
              </ErrorBoundary>
            </ThemeProvider>
          </StoreProvider>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
