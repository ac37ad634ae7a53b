import { useStore } from 'zustand';

import type { Settings } from '../lib/settings/settings';
import { useStores } from './useStores';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useStores().settings, (state) => state.value[name]);
}
