import doneSound from '../../../assets/sounds/cue_done.wav';
import holdSound from '../../../assets/sounds/cue_hold.wav';
import recoverySound from '../../../assets/sounds/cue_recovery.wav';
import warningSound from '../../../assets/sounds/cue_warning.wav';
import type { TimerCue } from '../../lib/timer/timerCue';

export const CUE_SOUND_ASSETS: Record<TimerCue, number> = {
  hold: holdSound,
  warning: warningSound,
  recovery: recoverySound,
  done: doneSound,
};
