/** The engine's twin for tests: it records what it is asked to play, against a clock that the test moves. */
import type { Sound } from '@/lib/sound/sound';
import type { AudioEngine, EngineEvent, Phrase } from '@/services/audio/types';

interface Recorded extends Phrase {
  sounds: Sound[];
  /** When it was replaced or stopped. */
  until: number;
}

export function createRecordingEngine() {
  const listeners = new Set<(event: EngineEvent) => void>();
  const phrases: Recorded[] = [];
  const taps: Sound[] = [];
  let gathering: Sound[] | undefined;
  let [time, available] = [0, true];

  const record = (sound: Sound) => void (gathering ?? taps).push(sound);
  const cutAt = (cut: number) => phrases.forEach((phrase) => (phrase.until = Math.min(phrase.until, cut)));
  const tell = (event: EngineEvent) => listeners.forEach((listener) => listener(event));

  const engine: AudioEngine = {
    playNote: (midi, when, duration) => record({ kind: 'note', midi, when, duration }),
    playClick: (sound, accent, when) => record({ kind: 'click', sound, accent, when }),
    now: () => time,
    stopAll: () => cutAt(time),
    isAvailable: () => available,
    phrase({ start, seconds, loop }, schedule) {
      cutAt(start);
      const sounds: Sound[] = (gathering = []);
      schedule();
      gathering = undefined;
      phrases.push({ start, seconds, loop, sounds, until: Infinity });
    },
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
    phrases,
    taps,
    /** Moves the clock, and Jest's fake timers with it. */
    advance(seconds: number) {
      for (let ms = Math.round(seconds * 1000); ms > 0; ms -= 10) {
        time += Math.min(ms, 10) / 1000;
        jest.advanceTimersByTime(Math.min(ms, 10));
      }
    },
    /** What the phrases sound before a time, with their loops played out. */
    heard: (before = time) =>
      phrases.flatMap(({ start, seconds, loop, sounds, until }) => {
        const end = Math.min(before, until) - 1e-6;
        const laps = loop ? Math.max(0, Math.ceil((end - start) / seconds)) : 1;
        return Array.from({ length: laps }, (_, lap) =>
          sounds.map((sound) => ({ ...sound, when: sound.when + lap * seconds })),
        )
          .flat()
          .filter(({ when }) => when < end);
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
