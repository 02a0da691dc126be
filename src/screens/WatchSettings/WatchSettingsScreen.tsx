import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {ScreenScroll} from '../../components/ScreenScroll';
import {Section} from '../../components/Section';
import {WatchSettingsForm} from '../../components/watch/WatchSettingsForm';

export function WatchSettingsScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen title={t('watch.title')} isNarrow>
      <ScreenScroll>
        <Section>
          <WatchSettingsForm />
        </Section>
      </ScreenScroll>
    </Screen>
  );
}
