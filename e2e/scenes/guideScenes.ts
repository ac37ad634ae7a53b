import type { Scene, SceneDriver } from './scene';

async function searchSpecies({ openTab, fillField }: SceneDriver, query: string) {
  await openTab('tabs.Fish');
  await fillField('species.searchPlaceholder', query);
}

/** A row shows the Greek name in both languages. */
async function openSpecies(driver: SceneDriver, greekName: string) {
  await searchSpecies(driver, greekName);
  await driver.getButton(new RegExp(greekName)).first().click();
}

export const GUIDE_SCENES: Scene[] = [
  { name: 'fish', navigate: ({ openTab }) => openTab('tabs.Fish') },
  { name: 'fish-no-matches', navigate: (driver) => searchSpecies(driver, 'Kraken') },
  {
    name: 'fish-dangerous',
    async navigate({ openTab, pressButton }) {
      await openTab('tabs.Fish');
      await pressButton('species.filters.dangerous');
    },
  },
  { name: 'species', navigate: (driver) => openSpecies(driver, 'Ροφός') },
  { name: 'species-poisonous', navigate: (driver) => openSpecies(driver, 'Λαγοκέφαλος') },
  { name: 'species-protected', navigate: (driver) => openSpecies(driver, 'Πράσινη χελώνα') },
  {
    name: 'rules',
    async navigate({ openTab, pressButton }) {
      await openTab('tabs.More');
      await pressButton('more.Rules.title');
    },
  },
];
