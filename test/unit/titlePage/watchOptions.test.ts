import {selectWatchOptions} from '@foyer/core/catalogue/watchOptions';
import {WATCH_SERVICES} from '@foyer/core/catalogue/watchServices';
import fc from 'fast-check';

function createTitle(serviceIds, overrides = {}) {
  const watch = serviceIds.map(serviceId => ({serviceId, url: `https://example.com/${serviceId}`}));
  return {name: 'Heat', studios: [], watch, ...overrides};
}

const listIds = options => options.map(option => option.service.id);

test('a user in Canada gets Netflix and free Tubi, not Hulu', () => {
  const options = selectWatchOptions(createTitle(['hulu', 'netflix', 'tubi']), {
    country: 'CA',
    myServiceIds: [],
  });
  expect(options.listings.map(({service}) => [service.name, service.kind])).toEqual([
    ['Netflix', 'subscription'],
    ['Tubi', 'free'],
  ]);
  expect(options.foreignListingCount).toBe(1);
});

test("the user's own services come first", () => {
  const {listings} = selectWatchOptions(createTitle(['netflix', 'hulu', 'tubi']), {
    country: 'US',
    myServiceIds: ['tubi'],
  });
  expect(listIds(listings)).toEqual(['tubi', 'netflix', 'hulu']);
});

test("without a listing, the user's service gets a search with the name encoded", () => {
  const {searches} = selectWatchOptions(createTitle([], {name: 'Law & Order $1'}), {
    country: 'US',
    myServiceIds: ['netflix'],
  });
  expect(searches).toMatchObject([
    {url: 'https://www.netflix.com/search?q=Law%20%26%20Order%20%241'},
  ]);
});

test("the original network's service is offered as a search, not as a listing", () => {
  const title = createTitle([], {studios: [{name: 'HBO', role: 'network'}]});
  const {listings, searches} = selectWatchOptions(title, {country: 'US', myServiceIds: []});
  expect(listings).toEqual([]);
  expect(listIds(searches)).toContain('hboMax');
});

test('with no listing and no chosen service, the largest services get a search', () => {
  const {searches} = selectWatchOptions(createTitle([]), {country: 'US', myServiceIds: []});
  expect(listIds(searches)).toEqual(['netflix', 'primeVideo', 'disneyPlus']);
});

test('no service is offered twice', () => {
  const serviceIdsArbitrary = fc.subarray(WATCH_SERVICES.map(service => service.id));
  fc.assert(
    fc.property(
      serviceIdsArbitrary,
      serviceIdsArbitrary,
      fc.constantFrom('US', 'DE', 'JP'),
      (listedIds, myServiceIds, country) => {
        const {listings, searches} = selectWatchOptions(createTitle(listedIds), {
          country,
          myServiceIds,
        });
        const offeredIds = listIds([...listings, ...searches]);
        expect(new Set(offeredIds).size).toBe(offeredIds.length);
      },
    ),
  );
});
