import type { SystemLinks } from '../../src/services/SystemLinks';
import { showSystemNotice } from './showSystemNotice';

/** Records and announces each link. Nothing is opened, so the preview can never call an emergency number. */
export function createBrowserLinks(recorder: SystemLinks): SystemLinks {
  return {
    hasExactAlarmSetting: recorder.hasExactAlarmSetting,
    async openDialer(phoneNumber) {
      await recorder.openDialer(phoneNumber);
      showSystemNotice(`A phone would open the dialer with ${phoneNumber}`);
    },
    async openWebPage(url) {
      await recorder.openWebPage(url);
      showSystemNotice(`A phone would open ${url}`);
    },
    async openSettings(page) {
      await recorder.openSettings(page);
      showSystemNotice(`A phone would open its settings: ${page}`);
    },
  };
}
