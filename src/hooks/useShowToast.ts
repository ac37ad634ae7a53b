import { useStore } from 'zustand';

import type { Toast } from '../store/toastStore';
import { useStores } from './useStores';

export function useShowToast(): (toast: Toast) => void {
  return useStore(useStores().toast, (state) => state.showToast);
}
