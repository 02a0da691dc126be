import {type ScoreSource, scoreSourceSchema, type TitlePage} from '@foyer/core/catalogue/titlePage';
import {t} from 'i18next';
import {formatCompactCount, formatDate, formatDuration} from '../../i18n/format';
import {formatScore, getScoreSourceName} from '../../i18n/scores';

const MAX_NAME_COUNT = 3;

export interface FactValue {
  /** Empty when the fact is unknown. */
  text: string;
  isHigher: boolean;
}

export interface ComparedFact {
  label: string;
  values: FactValue[];
}

interface FactDefinition {
  label: string;
  getText(title: TitlePage): string | number | null | undefined;
  /** Defined for facts whose higher amount is marked. Returns NaN when the fact is unknown. */
  getAmount?(title: TitlePage): number;
}

function joinNames(names: string[]): string {
  return names.slice(0, MAX_NAME_COUNT).join(', ');
}

function formatRuntime({kind, runtimeMin}: TitlePage): string | null {
  if (runtimeMin === null) {
    return null;
  }
  const duration = formatDuration(runtimeMin);
  return kind === 'series' ? t('discovery.compare.episodeRuntime', {duration}) : duration;
}

function defineScoreFact(source: ScoreSource): FactDefinition {
  const getText = ({scores}: TitlePage): string => {
    const score = scores.find(candidate => candidate.source === source);
    return score ? formatScore(score) : '';
  };
  return {
    label: getScoreSourceName(source),
    getText,
    getAmount: title => Number.parseFloat(getText(title)),
  };
}

function defineFacts(): FactDefinition[] {
  return [
    ...scoreSourceSchema.options.map(defineScoreFact),
    {
      label: t('discovery.compare.votes'),
      getText: ({popularity}) => popularity && formatCompactCount(popularity),
    },
    {
      label: t('discovery.compare.released'),
      getText: ({releaseDate, year}) => (releaseDate ? formatDate(releaseDate, 'short') : year),
    },
    {label: t('discovery.compare.runtime'), getText: formatRuntime},
    {label: t('discovery.compare.seasons'), getText: title => title.seasons},
    {label: t('discovery.compare.ageRating'), getText: title => title.ageRating},
    {label: t('discovery.compare.genres'), getText: title => joinNames(title.genres)},
    {
      label: t('discovery.compare.authors'),
      getText: ({creators, directors}) => joinNames(creators) || joinNames(directors),
    },
    {label: t('discovery.compare.cast'), getText: title => joinNames(title.cast)},
    {label: t('discovery.compare.studio'), getText: title => title.studio},
    {label: t('discovery.compare.languages'), getText: title => joinNames(title.languages)},
    {
      label: t('discovery.compare.awards'),
      getText: ({awardsSummary, awards}) => awardsSummary ?? joinNames(awards),
    },
  ];
}

/** Returns the facts that are known for at least one of the two titles. */
export function compareFacts(first: TitlePage, second: TitlePage): ComparedFact[] {
  return defineFacts()
    .map(({label, getText, getAmount}) => {
      const getValue = (title: TitlePage, other: TitlePage): FactValue => ({
        text: String(getText(title) || ''),
        isHigher: getAmount !== undefined && getAmount(title) > getAmount(other),
      });
      return {label, values: [getValue(first, second), getValue(second, first)]};
    })
    .filter(fact => fact.values.some(value => value.text));
}

/** Returns the names of the people credited on both titles. People are matched by id. */
export function findSharedPeople(first: TitlePage, second: TitlePage): string[] {
  const secondIds = new Set(second.credits.map(credit => credit.personId));
  const sharedCredits = first.credits.filter(({personId}) => personId && secondIds.has(personId));
  return [...new Set(sharedCredits.map(credit => credit.name))];
}
