/** The engine over any output: it renders phrases to clips, hands over between them, and knows when sound is off. */
import { renderClip } from '@/lib/sound/clip';
import { SEAM_SILENCE, SAMPLE_RATE, type Sound } from '@/lib/sound/sound';
import { voiceKey, voiceOf } from '@/lib/sound/voices';

import { createTrackClock, PATIENCE, type Booking } from './trackClock';
import type { AudioEngine, EngineEvent, Output } from './types';

interface Booked extends Booking {
  /** In order. Times count from `start`. */
  sounds: Sound[];
  /** The first sound that is no longer wanted. */
  nextSound: number;
}

export function createClipEngine(output: Output): AudioEngine {
  const listeners = new Set<(event: EngineEvent) => void>();
  let booked: Booked[] = [];
  let gathering: Sound[] | undefined;
  let tapWatch: ReturnType<typeof setTimeout> | undefined;
  /** Set when the output dies, so that the rest of this run stays on wall time. */
  let givenUp = false;
  const state = { working: true, noteVolume: 1, playingNotes: false };

  const tell = (event: EngineEvent) => listeners.forEach((listener) => listener(event));
  const isAvailable = () => state.working && !(state.playingNotes && state.noteVolume === 0);

  function update(change: Partial<typeof state>): void {
    const before = isAvailable();
    Object.assign(state, change);
    if (isAvailable() !== before) tell('availability');
  }

  function drop(shouldGo: (booking: Booked) => boolean): void {
    const going = booked.filter(shouldGo);
    booked = booked.filter((booking) => !going.includes(booking));
    for (const { track } of going) track.stop();
  }

  function giveUp(): void {
    givenUp = true;
    drop(() => true);
    update({ working: false });
  }

  const now = createTrackClock(
    (time) => booked.find(({ start, end }) => start <= time && time < end),
    (finding) => {
      if (finding === 'sounding') return update({ working: true });
      if (finding === 'dead') return giveUp();
      stopAll();
      tell('interrupted');
    },
  );

  /** Ends a clip once its last sound before `time` has died away, which leaves a late timer room to spare. */
  function endBefore(booking: Booked, time: number): void {
    const { start, lap, sounds } = booking;
    const lapStart = start + (lap ? Math.floor((time - start) / lap) * lap : 0);
    const wanted = sounds.filter(({ when }) => lapStart + when < time);
    const ends = wanted.map(
      (sound) => lapStart + sound.when + voiceOf(sound, state.noteVolume).length / SAMPLE_RATE,
    );
    const nextSound = lapStart + (sounds[wanted.length]?.when ?? (lap ?? Infinity) + sounds[0].when);
    booking.end = Math.min(booking.end, time, Math.max(lapStart, ...ends));
    booking.nextSound = Math.min(booking.nextSound, nextSound);
    booking.track.stopAt(booking.end, booking.nextSound);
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

  const play = (sound: Sound) => void (gathering ? gathering.push(sound) : tap(sound));

  function stopTaps(): void {
    clearTimeout(tapWatch);
    output.stopTaps();
  }

  function stopAll(): void {
    givenUp = false;
    drop(() => true);
    stopTaps();
  }

  return {
    playNote: (midi, when, duration) => play({ kind: 'note', midi, when, duration }),
    playClick: (sound, accent, when) => play({ kind: 'click', sound, accent, when }),
    now,
    stopAll,
    stopTaps,
    isAvailable,
    setNoteVolume: (noteVolume) => update({ noteVolume }),
    earliestStart: () => now() + SEAM_SILENCE + (booked.length > 0 ? output.notice() : 0),

    phrase({ start: firstBeat, seconds, loop }, schedule) {
      const start = firstBeat - SEAM_SILENCE;
      const gathered: Sound[] = (gathering = []);
      schedule();
      gathering = undefined;
      if (givenUp) return;
      const sounds = gathered.map((sound) => ({ ...sound, when: sound.when - start }));
      update({ playingNotes: sounds.some(({ kind }) => kind === 'note') });

      const time = booked.length > 0 ? now() : start;
      drop((booking) => booking.start > start - 1e-6 || booking.end < time);
      for (const booking of booked) endBefore(booking, start);
      if (sounds.length === 0 || givenUp) return;
      try {
        const lap = loop ? seconds : undefined;
        const clip = renderClip(sounds, state.noteVolume, lap);
        const booking = {
          sounds,
          start,
          end: Infinity,
          nextSound: Infinity,
          lap,
          track: output.play(clip, start, now),
        };
        booked.push(booking);
        if (!loop) endBefore(booking, start + clip.samples.length / SAMPLE_RATE);
      } catch {
        giveUp();
      }
    },

    listen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
