import { rateText } from './win-rates';

test.each([
  [0, 0, '—'],
  [0, 2, '0.0%'],
  [2, 3, '66.7%'],
  [23, 80, '28.8%'],
  [7, 7, '100.0%'],
])('%i won of %i decided reads %s', (won, decided, text) => {
  expect(rateText({ won, decided })).toBe(text);
});
