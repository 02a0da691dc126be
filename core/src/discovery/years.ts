import {FIRST_CATALOGUE_YEAR} from '../catalogue/titleCard';

/** Returns the catalogue's years, from `currentYear` back to the first. */
export function listCatalogueYears(currentYear: number): number[] {
  const yearCount = currentYear - FIRST_CATALOGUE_YEAR + 1;
  return Array.from({length: yearCount}, (_, index) => currentYear - index);
}

export function listCatalogueDecades(currentYear: number): number[] {
  return listCatalogueYears(currentYear).filter(year => year % 10 === 0);
}
