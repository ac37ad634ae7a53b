import { screen } from '@testing-library/react-native';

import backupVersion1 from '../lib/backup/fixtures/backupVersion1.json';
import { readStoredCatches, renderLog } from '../support/catchLogActions';
import { openTab, pressButton, restartApp } from '../support/renderApp';

const BACKUP_TEXT = JSON.stringify(backupVersion1);

async function openBackup() {
  await openTab('More');
  await pressButton(/Backup/);
}

async function renderBackup() {
  const services = await renderLog();
  services.documentPicker.document = { name: 'backup.json', content: BACKUP_TEXT };
  await pressButton('Restore from a backup');
  return services;
}

async function restoreBackup() {
  await pressButton('Restore from a file');
  await pressButton('Restore');
}

describe('Backup', () => {
  it('restores everything, so that a backup after a restart has the same data', async () => {
    const services = await renderBackup();
    await restoreBackup();
    expect(screen.getByText('Backup restored')).toBeOnTheScreen();

    await restartApp(services);
    await openBackup();
    await pressButton('Save a backup');
    const [file] = services.shareSheet.sharedFiles;
    expect(file.name).toBe('bounatsa-backup-2027-07-10.json');
    expect(JSON.parse(file.content).data).toEqual(backupVersion1.data);
  });

  it('previews a restore, and changes nothing when it is cancelled', async () => {
    const { storage } = await renderBackup();
    const expectedEntries = new Map(storage.entries);
    await pressButton('Restore from a file');
    expect(screen.getByText('Made on 9 January 2027 at 12:30.')).toBeOnTheScreen();
    expect(screen.getByText('Catches to add')).toBeOnTheScreen();
    await pressButton('Close');
    expect(storage.entries).toEqual(expectedEntries);
  });

  it('has nothing to restore the second time', async () => {
    await renderBackup();
    await restoreBackup();
    await pressButton('Restore from a file');
    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  it('completes an interrupted restore when it is repeated', async () => {
    const services = await renderBackup();
    services.storage.shouldFailWrite = (key) => key === 'catches/2026-12/0';
    await restoreBackup();
    expect(screen.getByText("The restore didn't finish")).toBeOnTheScreen();
    services.storage.shouldFailWrite = () => false;
    await restoreBackup();
    expect(await readStoredCatches(services)).toEqual(backupVersion1.data.catches);
  });

  it.each([
    [/not a Bounatsa backup/, { content: 'date,time,species' }],
    [/damaged or cut short/, { content: BACKUP_TEXT.slice(0, -1) }],
    [/A newer version of Bounatsa made it/, { content: JSON.stringify({ ...backupVersion1, version: 2 }) }],
    [/larger than 25 MB/, { content: BACKUP_TEXT, sizeBytes: 25_000_001 }],
  ])('says %s and changes nothing', async (expectedMessage, document) => {
    const { documentPicker, storage } = await renderBackup();
    const expectedEntries = new Map(storage.entries);
    documentPicker.document = { name: 'backup.json', ...document };
    await pressButton('Restore from a file');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(storage.entries).toEqual(expectedEntries);
  });

  it('reports a file that the phone cannot open', async () => {
    const { documentPicker } = await renderBackup();
    documentPicker.shouldFailRead = true;
    await pressButton('Restore from a file');
    expect(screen.getByText(/The phone couldn't open it/)).toBeOnTheScreen();
  });

  it('warns that a backup will lack unreadable data', async () => {
    const services = await renderLog();
    services.storage.entries.set('catches/2027-06/0', '{');
    await restartApp(services);
    await openBackup();
    expect(screen.getByText("Some saved data can't be read")).toBeOnTheScreen();
  });
});
