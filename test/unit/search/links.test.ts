import {parseLink} from '@foyer/core/search/links';
import fc from 'fast-check';

test.each([
  ['tt0083866', 'tt0083866'],
  [' TT0083866\n', 'tt0083866'],
  ['https://www.imdb.com/title/tt3783958/?ref_=ext_shr_lnk', 'tt3783958'],
  ['https://m.imdb.com/title/tt0133093/?ref_=ext_shr', 'tt0133093'],
  ['imdb.com/title/tt0133093', 'tt0133093'],
  ['https://www.imdb.com/de/title/tt14280366/', 'tt14280366'],
  ['https://www.imdb.com/title/tt2575988/mediaviewer/rm668743424?fv0=nm1476909', 'tt2575988'],
  ['The Bear (TV Series 2022– ) - IMDb https://m.imdb.com/title/tt14452776/', 'tt14452776'],
  ['foyer://title/tt0133093', 'tt0133093'],
])('%j is the title %s', (text, id) => {
  expect(parseLink(text).reference).toEqual({type: 'ownId', kind: 'title', id});
});

test.each([
  ['https://www.imdb.com/name/nm6419909/?ref_=tt0133093', 'imdb', 'nm6419909'],
  ['https://letterboxd.com/film/columbus-2017/', 'letterboxd', 'columbus-2017'],
  ['https://letterboxd.com/someone/film/the-gift-2000/', 'letterboxd', 'the-gift-2000'],
  ['Try this (https://letterboxd.com/film/heat-1995).', 'letterboxd', 'heat-1995'],
  ['https://www.themoviedb.org/movie/1371-rocky-iii?language=en-US', 'tmdbMovie', '1371'],
  ['https://www.themoviedb.org/tv/136311-shrinking/season/3', 'tmdbSeries', '136311'],
  ['https://trakt.tv/movies/the-running-man-1987', 'trakt', 'movies/the-running-man-1987'],
  ['https://trakt.tv/shows/breaking-bad/seasons/1/episodes/4', 'trakt', 'shows/breaking-bad'],
  ['https://app.trakt.tv/shows/marvel-s-ant-man?season=1', 'trakt', 'shows/marvel-s-ant-man'],
  ['https://simkl.com/movies/212566/guardians-of-the-galaxy', 'simkl', 'movies/212566'],
  ['https://simkl.com/tv/2090/the-walking-dead/season-1/episode-4/', 'simkl', 'tv/2090'],
  ['https://simkl.com/tv/17465', 'simkl', 'tv/17465'],
  ['https://www.wikidata.org/wiki/Q11621', 'wikidata', 'Q11621'],
  ['q11621', 'wikidata', 'Q11621'],
  ['https://en.m.wikipedia.org/wiki/Dune_(2021_film)#Plot', 'wikipedia', 'Dune (2021 film)'],
  ['https://en.wikipedia.org/wiki/Am%C3%A9lie', 'wikipedia', 'Amélie'],
  ['https://en.wikipedia.org/wiki/Monsters,_Inc.', 'wikipedia', 'Monsters, Inc.'],
  ['https://en.wikipedia.org/wiki/Face/Off', 'wikipedia', 'Face/Off'],
  ['https://www.rottentomatoes.com/m/heretic_2023', 'rottenTomatoes', 'm/heretic_2023'],
  ['https://www.rottentomatoes.com/tv/the_bear/s05', 'rottenTomatoes', 'tv/the_bear'],
  ['https://www.netflix.com/de/title/81040344?s=a&clip=81499054', 'netflix', '81040344'],
])('%j is the %s id %s', (text, source, externalId) => {
  expect(parseLink(text).reference).toEqual({type: 'externalId', source, externalId});
});

test.each([
  ['https://www.imdb.com/video/vi1234567', 'not_a_title', undefined],
  ['https://www.imdb.com/user/ur1234567/', 'not_a_title', undefined],
  [
    'The Phoenician Scheme on Letterboxd https://boxd.it/H0Ca',
    'short_link',
    'The Phoenician Scheme',
  ],
  ['https://www.justwatch.com/us/tv-show/the-bear', 'unknown_site', 'the bear'],
  ['https://example.com/film/heat', 'unknown_site', undefined],
])('%j is unsupported as %s', (text, reason, searchText) => {
  expect(parseLink(text)).toEqual({reference: {type: 'unsupported', reason}, searchText});
});

test.each(['Face/Off', 'V/H/S', 'Startup.com', 'Q', 'Mission: Impossible', 'tt123', ''])(
  '%j is ordinary search text',
  text => {
    expect(parseLink(text)).toBeUndefined();
  },
);

test('an article name survives percent-encoding', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme', minLength: 1}), name => {
      const link = parseLink(`https://en.wikipedia.org/wiki/${encodeURIComponent(name)}`);
      expect(link.reference).toMatchObject({externalId: name.replaceAll('_', ' ')});
    }),
  );
});

test('any web URL is recognized as a link', () => {
  fc.assert(
    fc.property(fc.webUrl({withQueryParameters: true}), fc.string(), (url, suffix) => {
      expect(parseLink(url + suffix)).toBeDefined();
    }),
  );
});
