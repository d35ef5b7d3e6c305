import type { Alerter } from './alerter';

const NOTES_HZ = [880, 1175];
const NOTE_SECONDS = 0.18;

function chime(audio: AudioContext): void {
  NOTES_HZ.forEach((frequency, index) => {
    const start = audio.currentTime + index * NOTE_SECONDS;
    const end = start + 2 * NOTE_SECONDS;
    const tone = new OscillatorNode(audio, { frequency, type: 'triangle' });
    const volume = new GainNode(audio);
    volume.gain.setValueAtTime(0.6, start).exponentialRampToValueAtTime(0.001, end);
    tone.connect(volume).connect(audio.destination);
    tone.start(start);
    tone.stop(end);
  });
}

/** Browser notifications do not exist on plain http, so the page itself shows the words. */
export function createAlerter(): Alerter {
  let audio: AudioContext | undefined;

  // A browser makes sound only after a tap, and Safari only if the tap itself starts the audio.
  function unlock(): void {
    audio ??= new AudioContext();
    if (audio.state !== 'running') void audio.resume();
  }

  return {
    async prepare() {
      document.addEventListener('click', unlock, { capture: true });
      if (navigator.userActivation?.hasBeenActive) setTimeout(unlock);
    },

    async raise() {
      if (audio?.state === 'running') {
        chime(audio);
        navigator.vibrate?.([200, 100, 200]);
      }
      return false;
    },
  };
}
