/** Decides when a changed score takes over from the one that is playing: on the next beat. */
import { beatAtTime, planPassage, timeOfBeat, type Passage } from './passage';
import { secondsPerBeat, type Beat, type Score } from './score';

const partSeconds = ({ bpm, parts }: Beat) => secondsPerBeat(bpm) / parts;

/**
 * The opening passage of the changed score, starting between `earliest` and `latest`. The next beat keeps its
 * time unless the new tempo would bring it sooner, so that 30 to 200 BPM does not wait out the old beat.
 */
export function planHandover<S extends Score>(
  playing: Passage<S>,
  { earliest, latest }: { earliest: number; latest: number },
  change: (score: S, beat: number) => S,
): Passage<S> | undefined {
  const lastBeat = Math.floor(beatAtTime(playing, earliest));
  const score = change(playing.score, lastBeat + 1);
  const [before, after] = [playing.score.beatAt(lastBeat), score.beatAt(lastBeat + 1)];
  if (!before || !after) return undefined;

  const lastTime = timeOfBeat(playing, lastBeat);
  const wanted = Math.max(earliest, lastTime + secondsPerBeat(after.bpm));
  // Close behind one of the old beat's sounds, it would be heard as a doubled click.
  const times = before.sounds.map(({ when }) => lastTime + when);
  const previous = Math.max(lastTime, ...times.filter((time) => time < wanted - 1e-6));
  const next = Math.min(timeOfBeat(playing, lastBeat + 1), ...times.filter((time) => time > previous));
  const clear = Math.max(wanted, previous + Math.min(partSeconds(before), partSeconds(after)));
  return planPassage(score, lastBeat + 1, Math.min(clear, next, latest));
}
