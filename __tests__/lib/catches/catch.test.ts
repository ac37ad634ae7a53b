import { catchSchema, type Catch } from '../../../src/lib/catches/catch';
import { createCatchFormSchema, EMPTY_CATCH_FORM } from '../../../src/lib/catches/catchForm';
import { buildCatchFixture } from '../../support/buildCatchFixture';

it.each<[keyof Catch, unknown]>([
  ['id', ''],
  ['speciesId', 'a'.repeat(101)],
  ['lengthMm', 200.5],
  ['weightGrams', 9],
  ['minSizeMm', 0],
  ['spotId', 'a'.repeat(101)],
  ['spotName', { en: '', el: 'a'.repeat(201) }],
  ['position', { lat: 91, lon: 33 }],
  ['note', 'a'.repeat(1001)],
  ['caughtAtMs', 9e15],
  ['createdAtMs', -1],
  ['updatedAtMs', 0.5],
])('rejects a catch whose %s is out of bounds', (fieldName, value) => {
  expect(catchSchema.safeParse({ ...buildCatchFixture(), [fieldName]: value }).success).toBe(false);
});

it.each([
  [1000, true],
  [1001, false],
])('gives a note of %d emoji the same result in the form and in storage: %s', (emojiCount, isValid) => {
  const note = '🐟'.repeat(emojiCount);
  const formSchema = createCatchFormSchema({ original: undefined, units: 'metric', nowMs: 0 });
  const values = { ...EMPTY_CATCH_FORM, speciesId: 'other', lengthText: '20', weightText: '1', note };
  expect(formSchema.safeParse(values).success).toBe(isValid);
  expect(catchSchema.safeParse(buildCatchFixture({ note })).success).toBe(isValid);
});
