import { Asset } from 'expo-asset';

import { CUE_SOUND_ASSETS } from '../../src/services/device/cueSounds';
import type { SoundPlayer } from '../../src/services/SoundPlayer';

export function createBrowserSounds(recorder: SoundPlayer): SoundPlayer {
  return {
    play(cue) {
      recorder.play(cue);
      const audio = new Audio(Asset.fromModule(CUE_SOUND_ASSETS[cue]).uri);
      // A browser blocks playback until the user has interacted with the page.
      audio.play().catch((error) => console.warn(`Sound playback failed: cue=${cue}`, error));
    },
  };
}
