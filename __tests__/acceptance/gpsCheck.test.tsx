import { PALETTES } from '../../src/theme/palettes';
import { countAlarms, getGpsCheckBanner, renderOfflineMap } from '../support/gpsCheckBanner';
import { POSITIONS } from '../support/positions';
import { applyChange } from '../support/renderApp';

const RED_BACKGROUND = { backgroundColor: PALETTES.light.poor.solid };

describe('acceptance 4: a location inside a marine protected area', () => {
  it('shows a red banner and vibrates', async () => {
    const services = await renderOfflineMap();
    expect(countAlarms(services)).toBe(0);

    await applyChange(() => services.location.setPosition(POSITIONS.capeGrecoReserve));

    expect(getGpsCheckBanner()).toHaveTextContent(/Inside marine protected area/);
    expect(getGpsCheckBanner()).toHaveStyle(RED_BACKGROUND);
    expect(countAlarms(services)).toBe(1);
  });
});

describe('acceptance 5: 20 minutes after the end of legal hours', () => {
  it('warns that it is outside legal hours', async () => {
    const services = await renderOfflineMap();
    expect(getGpsCheckBanner()).toHaveTextContent(/until 20:04/);

    services.clock.setNowMs(Date.parse('2027-07-10T20:24+03:00'));
    await applyChange(() => services.location.emitFix());

    expect(getGpsCheckBanner()).toHaveTextContent(/Outside legal hours \(opens 05:45\)/);
    expect(getGpsCheckBanner()).toHaveStyle(RED_BACKGROUND);
  });
});
