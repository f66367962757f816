/** Decides when a changed score takes over from the one that is playing: on the next beat. */
import { beatAtTime, planPassage, timeOfBeat, type Passage } from './passage';
import { secondsPerBeat, type Score } from './score';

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
  const oldPart = secondsPerBeat(before.bpm) / before.parts;
  const newPart = secondsPerBeat(after.bpm) / after.parts;
  const wanted = Math.max(earliest, lastTime + secondsPerBeat(after.bpm));
  // Close behind one of the old beat's subdivisions, it would sound like a doubled click.
  const lastPartTime = lastTime + (Math.ceil((wanted - lastTime) / oldPart - 1e-6) - 1) * oldPart;
  const clear = Math.max(wanted, lastPartTime + Math.min(oldPart, newPart));
  return planPassage(score, lastBeat + 1, Math.min(clear, latest, timeOfBeat(playing, lastBeat + 1)), true);
}
