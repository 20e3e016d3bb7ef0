import { splitByMatches } from './highlight';

it.each([
  ['cotizaciones', ['Cotización']],
  ['TOR pan', ['tortas', 'pan']],
  ['(.*', []],
])('marks the words that match %s', (query, expectedWords) => {
  const segments = splitByMatches('Cotización: tortas y pan', query);

  expect(segments.filter(segment => segment.isMatch).map(({ text }) => text)).toEqual(
    expectedWords,
  );
});
