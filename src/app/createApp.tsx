import type { ComponentType, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Adapters } from '../adapters/Adapters';
import { AdaptersContext } from '../adapters/AdaptersContext';
import { createI18n } from '../i18n/createI18n';
import { RootNavigator } from './navigation/RootNavigator';
import { DatabaseGate } from './providers/DatabaseGate';
import { ErrorBoundary } from './providers/ErrorBoundary';
import { LocaleProvider } from './providers/LocaleProvider';
import { LockGate } from './providers/LockGate';
import { OverlayHost } from './providers/OverlayHost';
import { StoreGate } from './providers/StoreGate';
import { ThemeProvider } from './providers/ThemeProvider';

/** Returns the root component, bound to one set of device adapters. */
export function createApp(adapters: Adapters): ComponentType {
  // The device language applies until the stored one is known, as on the database failure screen.
  const i18n = createI18n(adapters.locale.getDeviceLanguage());

  return function App(): ReactElement {
    return (
      <AdaptersContext value={adapters}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <I18nextProvider i18n={i18n}>
                <StoreGate>
                  <ThemeProvider>
                    <ErrorBoundary>
                      <DatabaseGate>
                        <LocaleProvider>
                          <LockGate>
                            <OverlayHost>
                              <RootNavigator />
                            </OverlayHost>
                          </LockGate>
                        </LocaleProvider>
                      </DatabaseGate>
                    </ErrorBoundary>
                  </ThemeProvider>
                </StoreGate>
              </I18nextProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </AdaptersContext>
    );
  };
}
