import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { checkBundles } from './checkBundles';
import { checkNativeProjects } from './checkNativeProjects';

async function checkNative(): Promise<void> {
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'bounatsa-native-'));
  try {
    await checkNativeProjects(join(temporaryDirectory, 'project'));
    checkBundles(join(temporaryDirectory, 'export'));
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

void checkNative();
