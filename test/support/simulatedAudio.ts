/**
 * Stands in for expo-audio, behaving as its Android and iOS source does: a player loads after a while, starts
 * late, reports whole milliseconds, wraps round, can be paused and resumed from outside, and throws once released.
 */
import { Platform } from 'react-native';

import { seededNoise } from '@/lib/sound/sound';

import { onsets, toLevels } from './hearing';

const wall = () => performance.now() / 1000;

export const phone = {
  players: [] as SimulatedPlayer[],
  startLatency: 0.12,
  /** Each start is up to this much earlier or later. */
  jitter: 0.008,
  loadTime: 0.04,
  fault: undefined as 'create' | 'load' | 'play' | 'frozen' | undefined,
  noise: seededNoise(99),
  reset() {
    Object.assign(phone, { players: [], startLatency: 0.12, fault: undefined });
  },
  live: () => phone.players.filter(({ released }) => !released),
  /** A call, unplugged headphones or the background. Returns what happens when it is over. */
  interrupt() {
    const paused = phone.live().filter((player) => player.playing);
    paused.forEach((player) => player.pause());
    return () => paused.filter(({ released }) => !released).forEach((player) => player.play());
  },
  /** When each sound left the speaker. */
  heard: () => phone.players.flatMap((player) => player.heard()).sort((a, b) => a.at - b.at),
};

class SimulatedPlayer {
  loop = false;
  released = false;
  removed = false;
  reads = 0;
  isLoaded = false;
  isBuffering = false;
  /** Stretches of wall time in which it sounded, and from where in the clip. */
  spans: { from: number; to: number; position: number }[] = [];
  readonly duration: number;
  private wanted = false;
  private parked = 0;
  private listeners = new Set<(status: object) => void>();
  private timers: ReturnType<typeof setTimeout>[] = [];

  constructor(
    readonly file: Buffer,
    readonly options: object,
  ) {
    this.duration = file.readUInt32LE(40) / file.readUInt32LE(28);
    setTimeout(() => {
      if (this.released) return;
      if (phone.fault === 'load') return this.emit({ error: 'Source error' });
      this.isLoaded = true;
      this.emit();
      if (this.wanted) this.begin();
    }, phone.loadTime * 1000);
  }

  private get span() {
    return this.spans.find(({ to }) => to > wall());
  }

  private get position() {
    const position = this.span ? this.span.position + Math.max(0, wall() - this.span.from) : this.parked;
    return this.loop ? position % this.duration : position;
  }

  private emit(extra = {}) {
    const { isLoaded, playing, duration } = this;
    const status = {
      isLoaded,
      playing,
      duration,
      currentTime: this.position,
      didJustFinish: false,
      error: null,
      ...extra,
    };
    // Events cross to JavaScript in their own time.
    setTimeout(() => this.listeners.forEach((listener) => listener(status)), 1);
  }

  private begin() {
    if (this.span || phone.fault === 'frozen' || this.parked >= this.duration) return;
    const from = wall() + phone.startLatency + phone.jitter * phone.noise();
    const to = this.loop ? Infinity : from + this.duration - this.parked;
    this.spans.push({ from, to, position: this.parked });
    this.parked = this.duration;
    this.timers.push(setTimeout(() => this.emit(), 1000 * (from - wall()) + 1));
    if (!this.loop)
      this.timers.push(
        setTimeout(() => this.emit({ playing: false, didJustFinish: true }), 1000 * (to - wall())),
      );
  }

  private halt() {
    this.assertAlive();
    this.parked = this.position;
    if (this.span) this.span.to = wall();
    this.timers.splice(0).forEach(clearTimeout);
  }

  private assertAlive() {
    if (this.released) throw new Error('Cannot use shared object that was already released');
  }

  get playing() {
    return this.span !== undefined && this.span.from <= wall();
  }

  get paused() {
    this.assertAlive();
    return Platform.OS === 'ios' ? !this.wanted || this.position >= this.duration : !this.playing;
  }

  get currentTime() {
    this.assertAlive();
    this.reads++;
    return this.isLoaded ? Math.floor(this.position * 1000) / 1000 : NaN;
  }

  play() {
    this.assertAlive();
    if (phone.fault === 'play') throw new Error('Session activation failed');
    this.wanted = true;
    if (this.isLoaded) this.begin();
  }

  pause() {
    this.halt();
    this.wanted = false;
    this.emit();
  }

  async seekTo(seconds: number, before?: number, after?: number) {
    // Without zero tolerances, iOS may stay where it is.
    if (Platform.OS === 'ios' && (before !== 0 || after !== 0)) return;
    const goesOn = this.span !== undefined || (Platform.OS === 'android' && this.wanted);
    this.halt();
    this.parked = seconds;
    if (goesOn) this.begin();
  }

  addListener(_event: string, listener: (status: object) => void) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  remove() {
    this.removed = true;
  }

  release() {
    this.halt();
    this.released = true;
  }

  heard() {
    const samples = new Int16Array(new Uint8Array(this.file.subarray(44)).buffer);
    const sounds = onsets(toLevels(samples), this.file.readUInt32LE(24));
    return this.spans.flatMap(({ from, to, position }) => {
      const end = Math.min(to, wall());
      return Array.from({ length: Math.ceil(Math.max(0, position + end - from) / this.duration) }, (_, lap) =>
        sounds.map((sound) => ({ ...sound, at: from - position + lap * this.duration + sound.at })),
      )
        .flat()
        .filter(({ at }) => at >= from && at < end);
    });
  }
}

export function createAudioPlayer({ uri }: { uri: string }, options: object) {
  if (phone.fault === 'create') throw new Error('No audio device');
  const player = new SimulatedPlayer(
    Buffer.from(uri.replace('data:audio/wav;base64,', ''), 'base64'),
    options,
  );
  phone.players.push(player);
  return player;
}

export const setAudioModeAsync = jest.fn(async () => {});
