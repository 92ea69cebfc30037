const PITCH_HZ = 1800;
const SECONDS = 0.02;
/** The sound waits for the key's own frame, so that it never holds up the display. */
const AFTER_PAINT_MS = 40;

let audio: AudioContext | undefined;

function click(): void {
  audio ??= new AudioContext();
  // A browser keeps sound suspended until a tap has ended.
  if (audio.state === 'suspended') {
    audio.resume();
  }
  const tone = new OscillatorNode(audio, { frequency: PITCH_HZ });
  const volume = new GainNode(audio);
  const end = audio.currentTime + SECONDS;
  volume.gain.setValueAtTime(0.15, audio.currentTime);
  volume.gain.exponentialRampToValueAtTime(0.001, end);
  tone.connect(volume).connect(audio.destination);
  tone.start();
  tone.stop(end);
}

export function playKeyClick(): void {
  setTimeout(click, AFTER_PAINT_MS);
}
