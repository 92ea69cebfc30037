const PITCH_HZ = 1800;
const SECONDS = 0.02;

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

/** Waits for the frame after the key's own, so that the sound never holds up the display. */
export function playKeyClick(): void {
  requestAnimationFrame(() => requestAnimationFrame(click));
}
