import type {TitlePage} from './titlePage';
import {fillUrlTemplate, SERVICE_KINDS, WATCH_SERVICES, type WatchService} from './watchServices';

const DEFAULT_SEARCH_COUNT = 3;

export interface WatchSettings {
  /** An ISO 3166 code. */
  country: string;
  myServiceIds: string[];
}

export interface WatchOption {
  service: WatchService;
  url: string;
  isMine: boolean;
}

export interface WatchOptions {
  /** Direct links in the user's country: their own services first, then by kind. */
  listings: WatchOption[];
  /** Searches on the user's services and the original network, where no direct link is known. */
  searches: WatchOption[];
  /** The number of services that list the title but do not operate in the user's country. */
  foreignListingCount: number;
}

export function listServicesInCountry(country: string): WatchService[] {
  return WATCH_SERVICES.filter(({countries}) =>
    'only' in countries ? countries.only.includes(country) : !countries.except.includes(country),
  );
}

function compareOptions(first: WatchOption, second: WatchOption): number {
  return (
    Number(second.isMine) - Number(first.isMine) ||
    SERVICE_KINDS.indexOf(first.service.kind) - SERVICE_KINDS.indexOf(second.service.kind)
  );
}

export function selectWatchOptions(
  title: Pick<TitlePage, 'name' | 'watch' | 'studios'>,
  {country, myServiceIds}: WatchSettings,
): WatchOptions {
  const urlsByServiceId = new Map(title.watch.map(link => [link.serviceId, link.url]));
  const networks = title.studios.filter(studio => studio.role === 'network');
  const listings: WatchOption[] = [];
  const searches: WatchOption[] = [];

  const services = listServicesInCountry(country);
  // With no listing and no chosen service, the largest services stand in for the user's own.
  const hasOptions = services.some(({id}) => urlsByServiceId.has(id) || myServiceIds.includes(id));
  const defaultServices = hasOptions ? [] : services.slice(0, DEFAULT_SEARCH_COUNT);

  for (const service of services) {
    const url = urlsByServiceId.get(service.id);
    const isMine = myServiceIds.includes(service.id);
    const isNetwork = networks.some(network => service.networkNames?.includes(network.name));
    if (url) {
      listings.push({service, url, isMine});
    } else if (isMine || isNetwork || defaultServices.includes(service)) {
      searches.push({
        service,
        isMine,
        url: fillUrlTemplate(service.searchUrl, encodeURIComponent(title.name)),
      });
    }
  }
  return {
    listings: listings.sort(compareOptions),
    searches: searches.sort(compareOptions),
    foreignListingCount: urlsByServiceId.size - listings.length,
  };
}
