/** The engine's twin for tests: it records what it is asked to play, against a clock that the test moves. */
import type { Passage } from '@/lib/rhythm/passage';
import type { Sound } from '@/lib/sound/sound';
import type { AudioEngine, EngineEvent } from '@/services/audio/types';

interface Recorded extends Passage {
  /** When it was replaced or stopped. */
  until: number;
}

export function createRecordingEngine() {
  const listeners = new Set<(event: EngineEvent) => void>();
  const passages: Recorded[] = [];
  const taps: Sound[] = [];
  let [time, available] = [0, true];

  const record = (sound: Sound) => void taps.push(sound);
  const cutAt = (cut: number) =>
    passages.forEach((passage) => (passage.until = Math.min(passage.until, cut)));
  const tell = (event: EngineEvent) => listeners.forEach((listener) => listener(event));

  function schedule(passage: Passage): void {
    cutAt(passage.start);
    passages.push({ ...passage, until: Infinity });
  }

  const engine: AudioEngine = {
    playNote: (midi, when, duration) => record({ kind: 'note', midi, when, duration }),
    playClick: (sound, accent, when) => record({ kind: 'click', sound, accent, when }),
    now: () => time,
    stopAll: () => cutAt(time),
    isAvailable: () => available,
    schedule,
    replace(passage, onLoaded) {
      schedule(passage);
      onLoaded(true);
    },
    prepare: jest.fn(),
    prepareNotes: jest.fn(),
    earliestStart: () => time + 0.05,
    stopTaps: jest.fn(),
    setNoteVolume: jest.fn(),
    listen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };

  return {
    ...engine,
    passages,
    taps,
    /** Moves the clock, and Jest's fake timers with it. */
    advance(seconds: number) {
      for (let ms = Math.round(seconds * 1000); ms > 0; ms -= 10) {
        time += Math.min(ms, 10) / 1000;
        jest.advanceTimersByTime(Math.min(ms, 10));
      }
    },
    /** What the passages sound before a time, with their loops played out. */
    heard: (before = time) =>
      passages.flatMap(({ kind, start, skip, seconds, sounds, until }) => {
        const end = Math.min(before, until) - 1e-6;
        const laps = kind === 'loop' ? Math.max(0, Math.ceil((end - start + skip) / seconds)) : 1;
        return Array.from({ length: laps }, (_, lap) =>
          sounds.map((sound) => ({ ...sound, when: start - skip + sound.when + lap * seconds })),
        )
          .flat()
          .filter(({ when }) => when > start - 1e-6 && when < end);
      }),
    interrupt() {
      cutAt(time);
      tell('interrupted');
    },
    setAvailable(value: boolean) {
      available = value;
      tell('availability');
    },
  };
}
