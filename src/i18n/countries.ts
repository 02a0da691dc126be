import countryNames from 'countries-list/minimal/countries.en.min.json';

export const COUNTRY_OPTIONS = Object.entries(countryNames)
  .map(([code, name]) => ({value: code, label: name}))
  .sort((first, second) => first.label.localeCompare(second.label));

export function getCountryName(code: string): string {
  return COUNTRY_OPTIONS.find(option => option.value === code)?.label ?? code;
}
