import type { MessageKey } from '../../src/i18n/translate';
import type { Scene, SceneDriver } from './scene';

const SAMPLE_DATA = { data: 'sample' } as const;

async function openFromLog({ openTab, pressButton }: SceneDriver, key: MessageKey) {
  await openTab('tabs.Log');
  await pressButton(key);
}

async function openSpeciesPicker(driver: SceneDriver) {
  await openFromLog(driver, 'log.add');
  await driver.pressButton('catchForm.chooseSpecies');
}

/** Scoped to the sheet, because the form behind it has a shortcut of the same name. */
function pickSpecies({ page }: SceneDriver, greekName: string) {
  return page.getByRole('dialog').getByRole('button', { name: greekName }).click();
}

async function fillUndersizeCatch(driver: SceneDriver) {
  await openSpeciesPicker(driver);
  await pickSpecies(driver, 'Ροφός');
  await driver.fillField('catchForm.length.total', '40');
  await driver.fillField('catchForm.weight', '0,9');
}

async function openBackup({ openTab, pressButton }: SceneDriver) {
  await openTab('tabs.More');
  await pressButton('more.Backup.title');
}

async function openFileChooser(driver: SceneDriver) {
  await openBackup(driver);
  const pendingChooser = driver.page.waitForEvent('filechooser');
  await driver.pressButton('backup.restore');
  return pendingChooser;
}

export const LOG_SCENES: Scene[] = [
  { name: 'log-empty', navigate: ({ openTab }) => openTab('tabs.Log') },
  { name: 'log', query: SAMPLE_DATA, navigate: ({ openTab }) => openTab('tabs.Log') },
  { name: 'log-summary', query: SAMPLE_DATA, navigate: (driver) => openFromLog(driver, 'log.summary.title') },
  { name: 'log-export', query: SAMPLE_DATA, navigate: (driver) => openFromLog(driver, 'log.export.title') },
  {
    name: 'inspection',
    query: SAMPLE_DATA,
    navigate: (driver) => openFromLog(driver, 'inspection.shortTitle'),
  },
  { name: 'catch-species-picker', navigate: openSpeciesPicker },
  { name: 'catch-form', navigate: fillUndersizeCatch },
  {
    name: 'catch-form-errors',
    async navigate(driver) {
      await openFromLog(driver, 'log.add');
      await driver.pressButton('catchForm.save');
    },
  },
  {
    name: 'catch-saved',
    async navigate(driver) {
      await fillUndersizeCatch(driver);
      await driver.pressButton('catchForm.save');
    },
  },
  {
    name: 'catch-discard',
    async navigate(driver) {
      await fillUndersizeCatch(driver);
      await driver.pressButton('common.back');
    },
  },
  {
    name: 'catch-limit-exceeded',
    query: SAMPLE_DATA,
    async navigate(driver) {
      await fillUndersizeCatch(driver);
      await driver.fillField('catchForm.length.total', '70');
      await driver.fillField('catchForm.weight', '5');
      await driver.pressButton('catchForm.save');
      await driver.pressButton('catchForm.addAnother');
      await driver.pressButton('catchForm.chooseSpecies');
      await pickSpecies(driver, 'Σφυρίδα');
      await driver.fillField('catchForm.length.total', '60');
      await driver.fillField('catchForm.weight', '3');
      await driver.pressButton('catchForm.save');
    },
  },
  { name: 'catch-in-closed-zone', query: { position: '34.955,34.08' }, navigate: fillUndersizeCatch },
  {
    name: 'log-unreadable',
    async navigate({ page, openTab }) {
      await page.evaluate(() => window.simulator!.fakes.storage.setItem('catches/2027-07/0', '{'));
      await openTab('tabs.Log');
    },
  },
  {
    name: 'backup-preview',
    async navigate(driver) {
      await (await openFileChooser(driver)).setFiles('__tests__/lib/backup/fixtures/backupVersion1.json');
    },
  },
  { name: 'backup', query: SAMPLE_DATA, navigate: openBackup },
  {
    name: 'backup-wrong-file',
    async navigate(driver) {
      await (
        await openFileChooser(driver)
      ).setFiles({ name: 'notes.json', mimeType: 'application/json', buffer: Buffer.from('{}') });
    },
  },
];
