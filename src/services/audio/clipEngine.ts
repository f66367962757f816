/** The engine over any output: scheduled passages on one voice, and taps on another. */
import debounce from 'es-toolkit/compat/debounce';

import { clipOf, planPassage, type Passage } from '@/lib/rhythm/passage';
import type { Score } from '@/lib/rhythm/score';
import type { Clip } from '@/lib/sound/clip';
import type { Sound } from '@/lib/sound/sound';
import { secondsOf } from '@/lib/sound/voices';

import { createAvailability } from './availability';
import { createSchedule } from './schedule';
import type { AudioEngine, Output } from './types';

/** Getting ready waits until the user has stopped choosing, and the screen has settled. */
const PREPARE_AFTER_MS = 400;

/** At full volume, so that the clip still serves after the volume has changed. */
const tapClip = (sound: Sound): Clip => ({
  kind: 'once',
  seconds: sound.when + secondsOf(sound),
  sounds: [sound],
  noteVolume: 1,
});

const hasNotes = ({ sounds }: Passage) => sounds.some(({ kind }) => kind === 'note');

export function createClipEngine(output: Output): AudioEngine {
  const { state, tell, isAvailable, update, listen } = createAvailability();
  /** Once the output has died, the rest of that run stays on wall time. */
  let run: 'none' | 'playing' | 'dead' = 'none';

  const schedule = createSchedule(
    output,
    () => state.noteVolume,
    (finding) => {
      if (finding === 'interrupted') {
        stopAll();
        return tell('interrupted');
      }
      if (finding === 'dead') {
        run = 'dead';
        schedule.clear();
      }
      update({ working: finding === 'sounding' });
    },
  );

  const prepare = debounce(
    (score: Score) => output.prepare(clipOf(planPassage(score, 0, 0)!, state.noteVolume)),
    PREPARE_AFTER_MS,
  );

  const prepareNotes = debounce((midis: number[], duration: number) => {
    output.prepareTaps(midis.map((midi) => tapClip({ kind: 'note', midi, when: 0, duration })));
  }, PREPARE_AFTER_MS);

  /** While passages play, they alone say whether sound is off. */
  function tap(sound: Sound): void {
    const when = Math.max(0, Math.round((sound.when - schedule.now()) * 100) / 100);
    const isNote = sound.kind === 'note';
    if (run === 'none') update({ playingNotes: isNote });
    output.tap(tapClip({ ...sound, when }), isNote ? state.noteVolume : 1, (working) => {
      if (run === 'none') update({ working });
    });
  }

  function stopAll(): void {
    run = 'none';
    schedule.clear();
    output.stopTaps();
  }

  return {
    playNote: (midi, when, duration) => tap({ kind: 'note', midi, when, duration }),
    playClick: (sound, accent, when) => tap({ kind: 'click', sound, accent, when }),
    now: schedule.now,
    stopAll,
    isAvailable,

    schedule(passage) {
      if (run === 'dead') return;
      if (run === 'none') prepare.cancel();
      update({ playingNotes: hasNotes(passage) || (run === 'playing' && state.playingNotes) });
      run = 'playing';
      schedule.add(passage);
    },
    replace(passage, onLoaded) {
      if (run === 'dead') return onLoaded(true);
      update({ playingNotes: hasNotes(passage) });
      schedule.replace(passage, onLoaded);
    },
    earliestStart: schedule.earliestStart,
    prepare,
    prepareNotes,
    stopTaps: output.stopTaps,
    setNoteVolume: (noteVolume) => update({ noteVolume }),
    listen,
  };
}
