import { screen } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { createBreathSessionRepository } from '../../src/storage/breathSessionRepository';
import { pressButton } from '../support/renderApp';
import { openTimer } from '../support/timerActions';
import { buildBreathSessionFixture } from '../support/timerFixtures';

const SESSIONS = [
  buildBreathSessionFixture({ id: 'first', startedAt: '2027-06-01T16:00:00.000Z' }),
  buildBreathSessionFixture({ id: 'second', kind: 'o2', longestHoldS: 95 }),
  buildBreathSessionFixture({
    id: 'third',
    startedAt: '2027-07-09T16:00:00.000Z',
    completedRounds: 0,
    longestHoldS: 0,
    totalHoldS: 0,
    state: 'aborted',
  }),
];

let services: FakeServices;

async function openHistory(sessions = SESSIONS) {
  await createBreathSessionRepository(services.storage).addSessions(sessions);
  await openTimer(services);
  await pressButton('History');
}

beforeEach(() => {
  services = createFakeServices({ isConnected: false });
});

describe('timer history', () => {
  it('starts empty', async () => {
    await openHistory([]);

    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  });

  it('totals all sessions', async () => {
    await openHistory();

    expect(screen.getByLabelText('Longest hold: 1:35')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tables done: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Breath held: 2:00')).toBeOnTheScreen();
  });

  it('charts only sessions with a completed hold, oldest first', async () => {
    await openHistory();

    expect(screen.getByLabelText('Longest hold per session, oldest first: 0:30, 1:35')).toBeOnTheScreen();
  });

  it('deletes a session and restores it on undo', async () => {
    await openHistory();

    await pressButton('Delete the session of 8 Jul 2027, 19:00');
    expect(screen.queryByText('O₂ table · 2 of 2 rounds')).toBeNull();
    await pressButton('Undo');

    expect(screen.getByText('O₂ table · 2 of 2 rounds')).toBeOnTheScreen();
  });

  it('lists the readable sessions and reports an unreadable month', async () => {
    services.storage.entries.set('timer/history/2027-05', '{corrupt');

    await openHistory();

    expect(screen.getByText('Some sessions are missing')).toBeOnTheScreen();
    expect(screen.getByText('O₂ table · 2 of 2 rounds')).toBeOnTheScreen();
  });
});
