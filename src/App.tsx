import { useEffect, useLayoutEffect } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { ErrorBoundary } from './components/feedback/ErrorBoundary';
import { OfflineBanner } from './components/feedback/OfflineBanner';
import { ToastHost } from './components/feedback/ToastHost';
import { ToastProvider } from './components/feedback/ToastProvider';
import { useLiveUpdates } from './hooks/useLiveUpdates';
import { OfficeTimeProvider } from './hooks/useOfficeTime';
import { i18n } from './i18n';
import { findSupportedLanguage } from './i18n/languages';
import { RootNavigator } from './navigation/RootNavigator';
import { PlatformContext, usePlatform } from './platform/PlatformContext';
import type { Platform } from './platform/types';
import { setNetworkConnected } from './redux/connectionSlice';
import { restoreSession } from './redux/sessionThunks';
import { selectLanguageSetting } from './redux/settingsSlice';
import { createAppStore } from './redux/store';
import { useAppDispatch, useAppSelector } from './redux/typedHooks';
import { createThemedStyles, ThemeProvider } from './themes';

/** Returns the root component for a platform: the phone's adapters, or stand-ins for them. */
export function createApp(platform: Platform) {
  const { store, persistor } = createAppStore(platform);

  return function App() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <PlatformContext value={platform}>
            <Provider store={store}>
              <PersistGate
                persistor={persistor}
                onBeforeLift={() => store.dispatch(restoreSession())}
              >
                <ThemeProvider>
                  <OfficeTimeProvider>
                    <ToastProvider>
                      <AppContent />
                    </ToastProvider>
                  </OfficeTimeProvider>
                </ThemeProvider>
              </PersistGate>
            </Provider>
          </PlatformContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

function AppContent() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { locale, network, splashScreen } = usePlatform();
  const languageSetting = useAppSelector(selectLanguageSetting);
  const language =
    languageSetting === 'system'
      ? findSupportedLanguage(locale.getLanguageCodes())
      : languageSetting;

  useLiveUpdates();
  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);
  useEffect(
    () =>
      network.subscribeToConnection(isConnected =>
        dispatch(setNetworkConnected(isConnected)),
      ),
    [dispatch, network],
  );
  useEffect(() => {
    splashScreen.hideSplashScreen();
  }, [splashScreen]);

  return (
    // With edge-to-edge, Android no longer resizes the window for the keyboard either.
    <KeyboardAvoidingView behavior="padding" style={styles.root}>
      <OfflineBanner />
      <ErrorBoundary>
        <RootNavigator />
      </ErrorBoundary>
      <ToastHost />
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
