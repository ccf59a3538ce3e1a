import { createPlaceWithHours } from '../../../test/support/createPlaceWithHours.js';
import { createTextContext } from '../../../test/support/createTextContext.js';
import { describeOpenState } from './describeOpenState.js';

const context = createTextContext();

function getText(openingHours, berlinTime, overrides) {
  const place = createPlaceWithHours(openingHours, overrides);
  const { label, detail } = describeOpenState(place, new Date(`${berlinTime}+01:00`), context);
  return [label, detail].filter(Boolean).join(' · ');
}

// 2027-01-12 is a Tuesday.
test.each([
  ['Open · until 20:00', 'Mo-Fr 08:00-20:00', '2027-01-12T12:00'],
  ['Open · until 02:00', '18:00-02:00', '2027-01-12T19:00'],
  ['Open · until at least 22:00', '18:00-22:00+', '2027-01-12T21:45'],
  ['Open 24 hours', '24/7', '2027-01-12T12:00'],
  ['Open 24 hours', 'Mo-Fr 00:00-24:00', '2027-01-12T12:00'],
  ['Closes in 25 min · 20:00', 'Mo-Fr 08:00-20:00', '2027-01-12T19:35'],
  ['Closes in 1 min · 20:00', 'Mo-Fr 08:00-20:00', '2027-01-12T19:59:40'],
  ['Opens in 10 min · 08:00', 'Mo-Fr 08:00-20:00', '2027-01-12T07:50'],
  ['Closed · Opens 08:00', 'Mo-Fr 08:00-20:00', '2027-01-12T05:00'],
  ['Closed · Opens Mon 08:00', 'Mo-Fr 08:00-20:00', '2027-01-16T12:00'],
  ['Closed · Opens 19 Jan', 'Tu 08:00-10:00', '2027-01-12T12:00'],
  ['Closed · Opens 1 Apr', 'Apr-Oct 08:00-20:00', '2027-01-12T12:00'],
  ['Closed · until 18:00', '18:00+', '2027-01-12T12:00'],
  ['Closed', 'closed', '2027-01-12T12:00'],
  ['Hours unknown', 'ask at the bar', '2027-01-12T12:00'],
  ['Hours unknown', null, '2027-01-12T12:00'],
])('reads "%s" for %p at %s', (expectedText, openingHours, berlinTime) => {
  expect(getText(openingHours, berlinTime)).toBe(expectedText);
});

test("the next change is given on the place's own clock", () => {
  const text = getText('09:00-17:00', '2027-01-12T10:00', { timeZone: 'America/New_York' });

  expect(text).toBe('Closed · Opens 09:00');
});
