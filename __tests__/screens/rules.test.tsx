import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { RULE_PARAMS } from '../../src/data/ruleParams';
import { openTab, pressButton, pressControl, renderApp } from '../support/renderApp';

async function openRules() {
  const services = await renderApp(createFakeServices({ isConnected: false }));
  await openTab('More');
  await pressButton(/^Rules/);
  return services;
}

describe('Rules', () => {
  it('leads with the key figures', async () => {
    await openRules();

    expect(screen.getByText('5 kg')).toBeVisible();
    expect(screen.getByText('+ 1 fish')).toBeVisible();
    expect(screen.getByText('Within 50 m of your buoy')).toBeVisible();
    expect(screen.getByText('Personal licence, €35 a year')).toBeVisible();
  });

  it('describes the same legal hours that the app computes', async () => {
    await openRules();

    expect(screen.getByText('Sunrise to sunset')).toBeVisible();
    expect(RULE_PARAMS).toMatchObject({ legalStartOffsetMin: 0, legalEndOffsetMin: 0 });
  });

  it('shows every section', async () => {
    await openRules();

    for (const name of [
      'Licence',
      'Hours and gear',
      'Buoy',
      'Catch limits',
      'Minimum sizes',
      'Closed places',
      'Catch reporting',
      'Fines',
    ]) {
      expect(screen.getByRole('heading', { name })).toBeVisible();
    }
  });

  it('shows only the selected section', async () => {
    await openRules();

    await pressButton('Catch reporting');

    expect(screen.getByText(/not the official Cy-FIS report/)).toBeVisible();
    expect(screen.queryByRole('heading', { name: 'Licence' })).toBeNull();
  });

  it('gives the dataset version with the disclaimer', async () => {
    await openRules();

    expect(screen.getByText(/2026 licence terms, compiled 9 January 2027\. Confirm/)).toBeVisible();
  });

  it('lists the limits of single species', async () => {
    await openRules();

    await pressButton('Catch limits');

    expect(screen.getByRole('button', { name: /^Albacore/ })).toHaveTextContent(
      /3 per boat a day.*Closed 1 Mar/,
    );
    expect(screen.getByRole('button', { name: /^Common octopus/ })).toHaveTextContent(/Mondays, Wednesdays/);
  });

  it('opens a species from the size table', async () => {
    await openRules();

    await pressButton(/^White seabream.*23\scm/);

    expect(screen.getByText('Diplodus sargus')).toBeVisible();
  });

  it('opens the dialer with the number of the fisheries department', async () => {
    const { links } = await openRules();

    await pressButton(/Fisheries Department, licences/);

    expect(links.dialedNumbers).toEqual(['+35722807818']);
  });

  it('opens the licence portal', async () => {
    const { links } = await openRules();

    await pressControl('link', 'Apply online');

    expect(links.openedUrls).toEqual(['https://licence.dfmr.moa.gov.cy']);
  });
});
