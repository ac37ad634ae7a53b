import { parsePreviewParameters } from '../../dev/previewParameters';

it.each([
  ['?now=2027-07-10T06:00:00Z', { now: Date.UTC(2027, 6, 10, 6) }],
  ['?now=2027-07-10T09:00:00+03:00', { now: Date.UTC(2027, 6, 10, 6) }],
  ['?position=34.8972,33.6575,8', { position: { lat: 34.8972, lon: 33.6575, accuracyM: 8 } }],
  ['?position=34.8972, 33.6575', { position: { lat: 34.8972, lon: 33.6575 } }],
  ['?position=denied', { position: 'denied' }],
  ['', { network: 'online', forecast: 'sample', access: 'precise' }],
])('parses "%s"', (search, expectedParameters) => {
  expect(parsePreviewParameters(search)).toMatchObject({ isValid: true, parameters: expectedParameters });
});

it.each([
  ['?now=2027-07-10T06:00:00', /^now=2027-07-10T06:00:00: Expected a time with a zone/],
  ['?position=34.9,', /^position=34.9,: Expected latitude,longitude/],
  ['?position=134.9,33.6', /^position=134.9,33.6: Expected latitude,longitude/],
  ['?forecast=sunny', /^forecast=sunny: .*"storm"/],
  ['?netwrok=offline', /"netwrok".*The parameters are now, position/],
])('names the cause for "%s"', (search, expectedPattern) => {
  expect(parsePreviewParameters(search)).toEqual({
    isValid: false,
    errors: [expect.stringMatching(expectedPattern)],
  });
});
