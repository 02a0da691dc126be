import {creditRoleSchema, studioRoleSchema} from '@foyer/core/catalogue/titlePage';
import {foldText} from '@foyer/core/text';
import {groupBy, isSubset, uniqBy, xor} from 'es-toolkit';
import type {CreditReading, StudioReading, TitleReadings} from '../reading';

const INITIAL_OR_SUFFIX_PATTERN = /^([a-z]|jr|sr|ii|iii)$/;

/** The words are sorted, because providers disagree on whether a family name comes first. */
function splitName(name: string): string[] {
  const text = foldText(name).replace(/['’]/g, '');
  return text.match(/[\p{L}\p{N}+]+/gu)?.sort() ?? [text];
}

function toNameKey(name: string): string {
  return splitName(name).join(' ');
}

function isSameName(first: string, second: string): boolean {
  return toNameKey(first) === toNameKey(second);
}

/** True when one name is the other with initials or a suffix added, as in "Samuel L. Jackson". */
function isNameVariant(first: string, second: string): boolean {
  const [firstWords, secondWords] = [splitName(first), splitName(second)];
  return (
    (isSubset(firstWords, secondWords) || isSubset(secondWords, firstWords)) &&
    xor(firstWords, secondWords).every(word => INITIAL_OR_SUFFIX_PATTERN.test(word))
  );
}

function findSoleMatch(
  name: string,
  candidates: CreditReading[],
  isMatch: (first: string, second: string) => boolean,
): CreditReading | undefined {
  const matches = candidates.filter(candidate => isMatch(candidate.name, name));
  return new Set(matches.map(match => match.personId)).size === 1 ? matches[0] : undefined;
}

/** Gives a name-only credit the id of the one person of that name among the title's credits. */
function linkCredit(credit: CreditReading, linkedCredits: CreditReading[]): CreditReading {
  if (credit.personId) {
    return credit;
  }
  const sameRoleCredits = linkedCredits.filter(({role}) => role === credit.role);
  const match =
    findSoleMatch(credit.name, sameRoleCredits, isSameName) ??
    findSoleMatch(credit.name, linkedCredits, isSameName) ??
    findSoleMatch(credit.name, sameRoleCredits, isNameVariant);
  return match ? {...credit, personId: match.personId, name: match.name} : credit;
}

/** Returns one credit per person and role. OMDb's credits come first: it lists the leads in order. */
export function mergeCredits({omdb, wikidata, simkl}: TitleReadings): CreditReading[] {
  const primaryCredits = [omdb, wikidata].flatMap(reading => reading?.credits ?? []);
  const fallbackCredits = (simkl?.credits ?? []).filter(
    credit => !primaryCredits.some(({role}) => role === credit.role),
  );
  const credits = [...primaryCredits, ...fallbackCredits];
  const linkedCredits = credits.filter(credit => credit.personId);
  const groups = groupBy(
    credits.map(credit => linkCredit(credit, linkedCredits)),
    credit => `${credit.role}:${credit.personId ?? toNameKey(credit.name)}`,
  );
  const mergedCredits = Object.values(groups).flatMap(group => {
    const characters = new Set(group.map(credit => credit.character).filter(Boolean));
    const character = [...characters].join(' / ') || undefined;
    return group[0] ? {...group[0], character} : [];
  });
  return creditRoleSchema.options.flatMap(role =>
    mergedCredits.filter(credit => credit.role === role),
  );
}

/** Returns studios, then networks. A name-only entry is dropped when Wikidata has that name. */
export function mergeStudios({wikidata, simkl, omdb}: TitleReadings): StudioReading[] {
  const studios = [wikidata, simkl, omdb].flatMap(reading => reading?.studios ?? []);
  const linkedStudios = studios.map(studio => {
    const match = studio.id
      ? studio
      : studios.find(({id, name}) => id && isSameName(name, studio.name));
    return {...(match ?? studio), role: studio.role};
  });
  return studioRoleSchema.options.flatMap(role =>
    uniqBy(
      linkedStudios.filter(studio => studio.role === role),
      studio => studio.id ?? toNameKey(studio.name),
    ),
  );
}
