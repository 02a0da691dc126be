import type {FilmographyRole} from '@foyer/core/catalogue/filmography';
import {calculateAgeAtRelease, type CreditedPerson} from '@foyer/core/catalogue/people';
import type {TitlePage} from '@foyer/core/catalogue/titlePage';
import {t} from 'i18next';

export function formatRoles(roles: FilmographyRole[]): string {
  return roles.map(role => t(`title.roles.${role}`)).join(', ');
}

export interface CreditLines {
  /** The character, or the crew jobs. */
  part: string | null;
  note: string | null;
  seenIn: string | null;
}

function formatSeenIn(names: string[], maxNameCount: number): string | null {
  if (names.length === 0) {
    return null;
  }
  const count = names.length - maxNameCount;
  return t(count > 0 ? 'title.cast.seenInMore' : 'title.cast.seenIn', {
    names: names.slice(0, maxNameCount).join(', '),
    count,
  });
}

export function formatCreditLines(
  person: CreditedPerson,
  title: TitlePage,
  maxSeenCount: number,
): CreditLines {
  const isActor = person.roles.includes('actor');
  const age = isActor ? calculateAgeAtRelease(person, title.releaseDate) : null;
  const seenTitles = (person.personId && title.seenIn?.[person.personId]) || [];
  return {
    part: isActor ? person.character : formatRoles(person.roles),
    note: age === null ? null : t('title.cast.age', {age}),
    seenIn: formatSeenIn(
      seenTitles.map(seenTitle => seenTitle.name),
      maxSeenCount,
    ),
  };
}
