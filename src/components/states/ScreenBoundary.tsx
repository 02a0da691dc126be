import type {ReactElement, ReactNode} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {resetToHome} from '../../navigation/rootNavigation';
import {getPlatform} from '../../services/platform';
import {MessageState} from './MessageState';

export function CrashState({resetErrorBoundary}: FallbackProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.centered}>
      <MessageState
        icon="alert-circle-outline"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{label: t('common.backToHome'), onPress: resetErrorBoundary}}
      />
    </View>
  );
}

/** Confines a render error to one screen and reports it. */
export function ScreenBoundary({children}: {children: ReactNode}): ReactElement {
  return (
    <View testID="screen" style={styles.screen}>
      <ErrorBoundary
        FallbackComponent={CrashState}
        onError={error => getPlatform().reportError(error)}
        onReset={resetToHome}>
        {children}
      </ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  centered: {flex: 1, justifyContent: 'center'},
});
