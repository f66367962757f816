/** The engine over any output: scheduled passages on one voice, and single sounds on another. */
import { renderClip } from '@/lib/sound/clip';
import type { Sound } from '@/lib/sound/sound';
import { voiceKey } from '@/lib/sound/voices';

import { createAvailability } from './availability';
import { PATIENCE } from './clock';
import { createSchedule } from './schedule';
import type { AudioEngine, Output } from './types';

export function createClipEngine(output: Output): AudioEngine {
  const { state, tell, isAvailable, update, listen } = createAvailability();
  let tapWatch: ReturnType<typeof setTimeout> | undefined;
  /** Set when the output dies, so that the rest of this run stays on wall time. */
  let givenUp = false;

  const { now, add, drop, earliestStart } = createSchedule(output, (finding) => {
    if (finding === 'sounding') return update({ working: true });
    if (finding === 'dead') return giveUp();
    stopAll();
    tell('interrupted');
  });

  function giveUp(): void {
    givenUp = true;
    drop();
    update({ working: false });
  }

  function tap(sound: Sound): void {
    const delayed = { ...sound, when: Math.max(0, Math.round((sound.when - now()) * 100) / 100) };
    update({ playingNotes: sound.kind === 'note' });
    clearTimeout(tapWatch);
    tapWatch = setTimeout(() => update({ working: false }), PATIENCE * 1000);
    try {
      output.tap(
        `${voiceKey(sound, state.noteVolume)} ${delayed.when}`,
        () => renderClip([delayed], state.noteVolume),
        () => {
          clearTimeout(tapWatch);
          if (!givenUp) update({ working: true });
        },
      );
    } catch {
      update({ working: false });
    }
  }

  function stopTaps(): void {
    clearTimeout(tapWatch);
    output.stopTaps();
  }

  function stopAll(): void {
    givenUp = false;
    drop();
    stopTaps();
  }

  return {
    playNote: (midi, when, duration) => tap({ kind: 'note', midi, when, duration }),
    playClick: (sound, accent, when) => tap({ kind: 'click', sound, accent, when }),
    now,
    stopAll,
    stopTaps,
    isAvailable,
    listen,
    earliestStart,
    setNoteVolume: (noteVolume) => update({ noteVolume }),
    schedule(passage) {
      if (givenUp) return;
      update({ playingNotes: passage.sounds.some(({ kind }) => kind === 'note') });
      try {
        add(passage, state.noteVolume);
      } catch {
        giveUp();
      }
    },
  };
}
