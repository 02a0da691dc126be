import {QueryClientProvider} from '@tanstack/react-query';
import {type FunctionComponent, type ReactElement, useEffect, useState} from 'react';
import {ErrorBoundary, useErrorBoundary} from 'react-error-boundary';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {NoticeHost} from './components/NoticeHost';
import {CrashState} from './components/states/ScreenBoundary';
import {restoreLibrary} from './hooks/librarySync';
import {initializeTranslations} from './i18n/translations';
import {RootNavigator} from './navigation/RootNavigator';
import {type Platform, setPlatform} from './services/platform';
import {queryClient} from './services/queryClient';
import {restoreSession} from './services/session';
import {colors} from './styles/theme';

/** Renders the navigator once the device's stored state is loaded. */
function RestoredNavigator(): ReactElement | null {
  const [isRestored, setIsRestored] = useState(false);
  const {showBoundary} = useErrorBoundary();

  useEffect(() => {
    restoreSession()
      .then(restoreLibrary)
      .then(() => setIsRestored(true), showBoundary);
  }, [showBoundary]);

  return isRestored ? <RootNavigator /> : null;
}

/** Returns the root component, bound to the entry point's `platform`. */
export function createApp(platform: Platform): FunctionComponent {
  setPlatform(platform);
  initializeTranslations();

  const handleCrash = (error: unknown): void => {
    platform.reportError(error);
    platform.hideLaunchScreen?.();
  };

  return function App(): ReactElement {
    return (
      <GestureHandlerRootView style={styles.root}>
        <StatusBar barStyle="light-content" />
        <SafeAreaProvider>
          <QueryClientProvider client={queryClient}>
            <ErrorBoundary FallbackComponent={CrashState} onError={handleCrash}>
              <RestoredNavigator />
            </ErrorBoundary>
            <NoticeHost />
          </QueryClientProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

const styles = StyleSheet.create({root: {flex: 1, backgroundColor: colors.background}});
