import { rankSpots, type RankedSpot } from '../../../src/lib/conditions/ranking';
import { buildOutlookFixture, buildSpotFixture, getFixtureTimeMs } from '../../support/forecastFixtures';

const options = { nowMs: getFixtureTimeMs(9.5), favouriteIds: [], language: 'en' } as const;

const getSpotIds = (rankedSpots: RankedSpot[]) => rankedSpots.map(({ outlook }) => outlook.spot.id);

const outlooks = [
  buildOutlookFixture(() => ({ waveHeightM: null }), buildSpotFixture({ id: 'missing' })),
  buildOutlookFixture((hour) => ({ waveHeightM: hour < 12 ? 3 : 0 }), buildSpotFixture({ id: 'improving' })),
  buildOutlookFixture(() => ({ waveHeightM: 0.5 }), buildSpotFixture({ id: 'constant' })),
];

const tiedOutlooks = [
  buildSpotFixture({ id: 'zygi', name: { en: 'Zygi', el: 'Ζύγι' } }),
  buildSpotFixture({ id: 'reef', name: { en: 'my reef', el: 'Ύφαλος' } }),
  buildSpotFixture({ id: 'kourion', name: { en: 'Kourion', el: 'Κούριο' } }),
].map((spot) => buildOutlookFixture(undefined, spot));

describe('rankSpots', () => {
  it('orders by the current score, with an unscored favourite last', () => {
    const ranking = rankSpots(outlooks, { ...options, favouriteIds: ['missing'] });
    expect(getSpotIds(ranking)).toEqual(['constant', 'improving', 'missing']);
  });

  it('breaks a tie by favourite before name', () => {
    const ranking = rankSpots(tiedOutlooks, { ...options, favouriteIds: ['reef'] });
    expect(getSpotIds(ranking)).toEqual(['reef', 'kourion', 'zygi']);
  });

  it.each([
    ['en', ['kourion', 'reef', 'zygi']],
    ['el', ['zygi', 'kourion', 'reef']],
  ] as const)('breaks a tie by the %s name, whatever its case or accents', (language, expectedIds) => {
    expect(getSpotIds(rankSpots(tiedOutlooks, { ...options, language }))).toEqual(expectedIds);
  });

  it('orders a later day by its best legal score', () => {
    expect(getSpotIds(rankSpots(outlooks, { ...options, nowMs: getFixtureTimeMs(-12) }))).toEqual([
      'improving',
      'constant',
      'missing',
    ]);
  });
});
