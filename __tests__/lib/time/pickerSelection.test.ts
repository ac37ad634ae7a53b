import { applyPickerSelection } from '../../../src/lib/time/pickerSelection';

const valueMs = Date.parse('2027-07-10T00:30:00+03:00');

it('keeps the Cyprus time of day when the date moves across a clock change', () => {
  expect(applyPickerSelection({ mode: 'date', valueMs }, Date.parse('2027-01-05T12:00:00+02:00'))).toBe(
    Date.parse('2027-01-05T00:30:00+02:00'),
  );
});

it('keeps the Cyprus calendar day when the time changes', () => {
  expect(applyPickerSelection({ mode: 'time', valueMs }, Date.parse('2027-08-01T17:45:00+03:00'))).toBe(
    Date.parse('2027-07-10T17:45:00+03:00'),
  );
});

it('clamps a selection after maximumMs', () => {
  const maximumMs = Date.parse('2027-07-10T09:00:00+03:00');
  expect(
    applyPickerSelection({ mode: 'time', valueMs, maximumMs }, Date.parse('2027-07-10T17:45:00+03:00')),
  ).toBe(maximumMs);
});

it('clamps a selection before minimumMs', () => {
  const minimumMs = Date.parse('2027-07-01T00:00:00+03:00');
  expect(
    applyPickerSelection({ mode: 'date', valueMs, minimumMs }, Date.parse('2027-06-01T12:00:00+03:00')),
  ).toBe(minimumMs);
});
