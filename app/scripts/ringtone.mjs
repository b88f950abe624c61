// Composes the iPhone's ringtone: a rising chord, twice, then a rest. It needs the `lame` encoder.
import {execFileSync} from 'node:child_process';
import {fileURLToPath} from 'node:url';

const RATE = 32_000;
const SECONDS = 3;
const CHORD_HZ = [659, 831, 988];
const NOTES = [0, 0.8].flatMap((start) =>
  CHORD_HZ.map((hertz, index) => ({hertz, start: start + index * 0.16})),
);

function levelOf({hertz, start}, time) {
  const age = time - start;
  if (age < 0) return 0;
  const loudness = Math.min(1, age * 200) * Math.exp(-5 * age);
  return loudness * Math.sin(2 * Math.PI * hertz * age);
}

const samples = Int16Array.from({length: RATE * SECONDS}, (_, index) =>
  NOTES.reduce((sum, note) => sum + 17_000 * levelOf(note, index / RATE), 0),
);
const file = new URL(
  '../ios/RemoteRehab/incallmanager_ringtone.mp3',
  import.meta.url,
);
execFileSync(
  'lame',
  [...'--quiet -r -s 32 -m m -b 48 -'.split(' '), fileURLToPath(file)],
  {input: samples},
);
