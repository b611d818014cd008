import type { SoundPlayer, Speaker } from '@/lib/player/audio-services';
import type { Cue } from '@/lib/player/cues';
import type { Settings } from '@/lib/settings/schema';

export type CuePlayer = {
  playCue(cue: Cue, isMuted: boolean): void;
  isSpeakingInstruction(): boolean;
};

/** Turns cues into speech and sounds, following the user's settings. */
export function createCuePlayer(
  speaker: Speaker,
  soundPlayer: SoundPlayer,
  settings: Settings,
): CuePlayer {
  let lastSpokenType: Cue['type'] | null = null;

  function isSpeakingCue(type: Cue['type']): boolean {
    return lastSpokenType === type && speaker.isSpeaking();
  }

  function playCue(cue: Cue, isMuted: boolean): void {
    if (cue.type === 'silence') {
      speaker.stop();
      return;
    }
    if (cue.type === 'countdown' && settings.beeps) soundPlayer.play('beep');
    if (cue.type === 'closing') soundPlayer.play('chime');

    if (isMuted) return;
    if (cue.type === 'countdown' && (!settings.spokenCountdown || isSpeakingCue('phase'))) return;
    if (cue.type === 'phase' && isSpeakingCue('instruction')) return;
    speaker.stop();
    speaker.speak(cue.text, settings.speechRate);
    lastSpokenType = cue.type;
  }

  return { playCue, isSpeakingInstruction: () => isSpeakingCue('instruction') };
}
