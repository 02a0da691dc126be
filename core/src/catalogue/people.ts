import {hasDayPrecision, type PartialDate} from '../dates';
import type {Credit, CreditRole} from './titlePage';

/** Returns the age in whole years on `date`, or null when the dates' precision cannot settle it. */
export function calculateAge(birthDate: PartialDate, date: PartialDate): number | null {
  const sharedLength = Math.min(birthDate.length, date.length);
  const birthday = birthDate.slice('YYYY'.length, sharedLength);
  const dayOfYear = date.slice('YYYY'.length, sharedLength);
  if (birthday === dayOfYear && !(hasDayPrecision(birthDate) && hasDayPrecision(date))) {
    return null;
  }
  const age = parseInt(date, 10) - parseInt(birthDate, 10) - (dayOfYear < birthday ? 1 : 0);
  return age >= 0 ? age : null;
}

/** Returns null for a posthumous release and for unknown dates. */
export function calculateAgeAtRelease(
  {birthDate, deathDate}: Pick<Credit, 'birthDate' | 'deathDate'>,
  releaseDate: PartialDate | null,
): number | null {
  if (!birthDate || !releaseDate || (deathDate && deathDate < releaseDate)) {
    return null;
  }
  return calculateAge(birthDate, releaseDate);
}

export interface CreditedPerson extends Omit<Credit, 'role'> {
  key: string;
  roles: CreditRole[];
}

/** Merges each person's credits into one entry, in order of first appearance. */
function groupCreditsByPerson(credits: Credit[]): CreditedPerson[] {
  const peopleByKey = new Map<string, CreditedPerson>();
  for (const {role, ...credit} of credits) {
    const key = credit.personId ?? `name:${credit.name}`;
    const person = peopleByKey.get(key) ?? {...credit, key, roles: []};
    person.roles.push(role);
    peopleByKey.set(key, person);
  }
  return [...peopleByKey.values()];
}

export function listCast(credits: Credit[]): CreditedPerson[] {
  return groupCreditsByPerson(credits.filter(credit => credit.role === 'actor'));
}

export function listCrew(credits: Credit[]): CreditedPerson[] {
  return groupCreditsByPerson(credits.filter(credit => credit.role !== 'actor'));
}
