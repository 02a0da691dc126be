import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePreferences} from '../../hooks/preferences';
import {MessageState} from '../states/MessageState';

/** The empty state of a list that preferences filter. It names them as the cause when any is set. */
export function NoTitlesState(props: ComponentProps<typeof MessageState>): ReactElement {
  const {t} = useTranslation();
  const {prefGenres, prefLanguages, familyMode} = usePreferences();
  if (prefGenres.length === 0 && prefLanguages.length === 0 && !familyMode) {
    return <MessageState {...props} />;
  }
  return (
    <MessageState
      icon="tune-variant"
      title={t('discovery.preferences.noMatchTitle')}
      message={t('discovery.preferences.noMatchMessage')}
    />
  );
}
