import { within } from '@testing-library/react-native';

import { DEFAULT_POSITION } from '../../dev/fakes/createFakeLocation';
import { SPOTS } from '../../src/data/spots';
import { advanceTime, applyChange, openTab, pressButton } from '../support/renderApp';
import { startCustomSession } from '../support/timerActions';
import { getSpotRows, openSpot, pullToRefresh } from '../support/todayScreen';
import { countRenders } from './countRenders';

const SPOT_FETCH_DURATION_MS = 1200;
const REQUESTS_PER_SPOT = 2;
/** About 1 km further out to sea. */
const NEXT_POSITION = { ...DEFAULT_POSITION, lat: DEFAULT_POSITION.lat - 0.01 };

it('renders only the countdown on a timer tick', async () => {
  const counts = await countRenders({
    async arrange() {
      await openTab('More');
      await pressButton('Breath-hold timer');
      await startCustomSession();
    },
    act: () => advanceTime(1000),
    componentNames: ['PhaseCountdown'],
  });
  expect(counts).toEqual({ commits: 1, PhaseCountdown: 1, otherElements: 0 });
});

it('renders only the map and a changed distance on a GPS fix', async () => {
  const counts = await countRenders({
    arrange: () => openTab('Map'),
    act: ({ location }) => applyChange(() => location.setPosition(NEXT_POSITION)),
    componentNames: ['CoastMap', 'SpotDistance'],
  });
  expect(counts).toEqual({ commits: 1, CoastMap: 1, SpotDistance: 1, otherElements: 0 });
});

it('renders the readings but no plot on a chart scrub', async () => {
  const counts = await countRenders({
    arrange: () => openSpot('Cyclops Cave'),
    act: () => pressButton('Next hour'),
    componentNames: ['HourlyConditions', 'ScorePlot', 'SeriesPlot', 'WindArrows', 'HourLabels'],
  });
  expect(counts).toEqual({
    commits: 1,
    HourlyConditions: 1,
    ScorePlot: 0,
    SeriesPlot: 0,
    WindArrows: 0,
    HourLabels: 0,
    otherElements: 0,
  });
});

it("renders only its row and the progress on one spot's refresh", async () => {
  const counts = await countRenders({
    async arrange({ fetch }) {
      const row = within(getSpotRows()[4]);
      const spotIndex = SPOTS.findIndex(({ name }) => row.queryByText(name.en));
      fetch.latencyMs = SPOT_FETCH_DURATION_MS / REQUESTS_PER_SPOT;
      await pullToRefresh();
      await advanceTime(spotIndex * SPOT_FETCH_DURATION_MS);
    },
    act: () => advanceTime(SPOT_FETCH_DURATION_MS),
    componentNames: ['SpotRow', 'RefreshProgressBar'],
  });
  expect(counts).toEqual({ commits: 1, SpotRow: 1, RefreshProgressBar: 1, otherElements: 0 });
});
