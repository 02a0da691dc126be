import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import {account} from './en/account';
import {common} from './en/common';
import {discovery} from './en/discovery';
import {filmography} from './en/filmography';
import {filters} from './en/filters';
import {imports} from './en/imports';
import {library} from './en/library';
import {lists} from './en/lists';
import {reminders} from './en/reminders';
import {rounds} from './en/rounds';
import {savedSearches} from './en/savedSearches';
import {search} from './en/search';
import {title} from './en/title';
import {watch} from './en/watch';
import {widget} from './en/widget';

const translation = {
  account,
  common,
  discovery,
  filmography,
  filters,
  imports,
  library,
  lists,
  reminders,
  rounds,
  savedSearches,
  search,
  title,
  watch,
  widget,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof translation};
  }
}

export function initializeTranslations(): void {
  void i18next.use(initReactI18next).init({
    lng: 'en',
    resources: {en: {translation}},
    initAsync: false,
    // React renders strings as text, so HTML escaping would show entities.
    interpolation: {escapeValue: false},
  });
}
