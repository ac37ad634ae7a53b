import { screen } from '@testing-library/react-native';

import { renderLog } from '../support/catchLogActions';
import { pressButton } from '../support/renderApp';

const CATCHES = [
  {},
  {},
  { weightGrams: 1200, lengthMm: 420, caughtAtMs: Date.parse('2026-09-19T06:00:00Z') },
];

describe('Summary', () => {
  it('describes the chart of the chosen season', async () => {
    await renderLog(CATCHES);
    await pressButton('Summary');
    expect(screen.getByLabelText('July: 2 fish')).toBeOnTheScreen();
    await pressButton('2026');
    expect(screen.getByLabelText('September: 1 fish')).toBeOnTheScreen();
  });

  it('lists the personal best of all seasons', async () => {
    await renderLog(CATCHES);
    await pressButton('Summary');
    expect(screen.getByText('42 cm · 19 Sep 2026 · 3 caught')).toBeOnTheScreen();
  });

  it('has an empty state', async () => {
    await renderLog();
    await pressButton('Summary');
    expect(screen.getByText('Your season starts with the first fish')).toBeOnTheScreen();
  });
});
