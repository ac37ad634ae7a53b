import { cleanupAsync, render, screen } from '@testing-library/react-native';
import { configure, measureRenders } from 'reassure';

import { App } from '../../App';
import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { startStores } from '../../src/store/stores';
import { FAKE_COMPONENTS } from '../support/fakeComponents';
import { advanceTime, renderApp } from '../support/renderApp';

const REFRESH_DURATION_MS = 10_000;
const SETTLE_DURATION_MS = 1000;

// The default, `cleanup`, returns before the unmount has finished.
configure({ testingLibrary: { render, cleanup: cleanupAsync } });

type TestElement = typeof screen.UNSAFE_root;

interface Scenario {
  arrange?(services: FakeServices): Promise<unknown>;
  act(services: FakeServices): Promise<unknown>;
  /** The components that show the change. */
  componentNames: string[];
}

/** Services whose storage holds a fresh forecast. */
async function createServicesWithCache() {
  const { storage } = await renderApp();
  await advanceTime(REFRESH_DURATION_MS);
  screen.unmount();
  return createFakeServices({ storage });
}

function listHostElements() {
  return screen.UNSAFE_root.findAll(({ type }: TestElement) => typeof type === 'string');
}

function getTypeName({ type }: TestElement) {
  return typeof type === 'string' ? type : type.name;
}

function findAncestor(element: TestElement | null, componentNames: string[]): TestElement | null {
  if (!element || componentNames.includes(getTypeName(element))) return element;
  return findAncestor(element.parent, componentNames);
}

/** How many instances of each component contain one of `hostElements`. The rest count as `otherElements`. */
function countByComponent(hostElements: TestElement[], componentNames: string[]) {
  const ancestors = hostElements.map((element) => findAncestor(element, componentNames));
  const counts: Record<string, number> = { otherElements: ancestors.filter((ancestor) => !ancestor).length };
  for (const name of componentNames) {
    counts[name] = new Set(ancestors.filter((ancestor) => ancestor && getTypeName(ancestor) === name)).size;
  }
  return counts;
}

async function countCommits(runScenario: (services: FakeServices) => Promise<unknown>) {
  const services = await createServicesWithCache();
  const { stores, stopStores } = startStores(services);
  const { meanCount } = await measureRenders(
    <App services={services} stores={stores} components={FAKE_COMPONENTS} />,
    {
      scenario: () => runScenario(services),
      runs: 1,
      warmupRuns: 0,
      writeFile: false,
    },
  );
  stopStores();
  return meanCount;
}

/**
 * What `act` renders in the whole app. Reassure counts commits from the mount, so a run without `act` is subtracted.
 * It does not say where they happen: a host element has rendered if it is new or has a new props object.
 */
export async function countRenders({ arrange, act, componentNames }: Scenario) {
  async function prepareScreen(services: FakeServices) {
    await advanceTime();
    await advanceTime(SETTLE_DURATION_MS);
    await arrange?.(services);
    await advanceTime(SETTLE_DURATION_MS);
  }

  let componentCounts = {};
  const setupCommitCount = await countCommits(prepareScreen);
  const totalCommitCount = await countCommits(async (services) => {
    await prepareScreen(services);
    const previousProps = new Map(listHostElements().map((element) => [element, element.props]));
    await act(services);
    const renderedElements = listHostElements().filter(
      (element) => element.props !== previousProps.get(element),
    );
    componentCounts = countByComponent(renderedElements, componentNames);
  });
  return { commits: totalCommitCount - setupCommitCount, ...componentCounts };
}
