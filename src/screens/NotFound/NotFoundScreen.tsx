import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {MessageState} from '../../components/states/MessageState';
import {resetToHome} from '../../navigation/rootNavigation';

export function NotFoundScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <MessageState
        icon="link-variant-off"
        title={t('common.notFoundTitle')}
        message={t('common.notFoundMessage')}
        action={{label: t('common.backToHome'), onPress: resetToHome}}
      />
    </Screen>
  );
}
