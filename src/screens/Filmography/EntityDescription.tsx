import type {FilmographyPage} from '@foyer/core/catalogue/filmography';
import type {ReactElement} from 'react';
import {Text} from '../../components/Text';
import {formatRoles} from '../../i18n/credits';

/** Wikidata's description, which starts in lower case, or else the credited roles. */
export function EntityDescription({page}: {page: FilmographyPage}): ReactElement | null {
  const text = page.description ?? formatRoles(page.summary?.roles.map(({role}) => role) ?? []);
  return text ? <Text>{text.charAt(0).toUpperCase() + text.slice(1)}</Text> : null;
}
