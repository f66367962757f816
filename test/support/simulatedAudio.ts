/**
 * Stands in for expo-audio 57 on the simulated thread, behaving as its Kotlin and Swift source does. The source says
 * what happens, but not how long it takes: the times in `usual` are assumptions.
 */
import { sumBy } from 'es-toolkit/math/sumBy';
import { Platform } from 'react-native';

import { SAMPLE_RATE, seededNoise, toSamples } from '@/lib/sound/sound';

import { onsets } from './hearing';
import { thread } from './simulatedThread';

const wall = thread.seconds;
// In Jest, each use of the import resolves the module again.
const platform = Platform;
const isAndroid = () => platform.OS === 'android';
const WAV_HEADER_BYTES = 44;
/** Seconds. Media3 fades each start in. A clip that fits its track's buffer is stopped if it is left paused. */
const ANDROID = { fadeIn: 0.02, buffer: 0.75, stopsAfter: 1 };

/** Times are seconds. */
const usual = () => ({
  /** From play() until sound is on its way: the first time, and the least and the most afterwards. */
  firstStart: 0.45,
  laterStarts: [0.072, 0.088],
  /** From there to the speaker. Neither pause() nor a change of volume recalls what is on its way. */
  inFlight: 0,
  loading: 0.04,
  seeking: 0.03,
  /** How long JavaScript waits for a new player, for each megabyte of a source, and for Android's UI thread. */
  creating: 0.012,
  perMegabyte: 0.005,
  uiThread: 0.002,
  fault: undefined as 'create' | 'load' | 'play' | 'frozen' | undefined,
  /** Android drops an event that comes before JavaScript has been given the player. */
  dropsEvents: false,
  /** The lowest limit that has been reported, and how a player beyond it fails. */
  mostPlayers: 15,
  faultBeyond: 'load' as 'create' | 'load' | 'frozen',

  players: [] as Simulated[],
  /** To iOS's temporary folder. */
  bytesWritten: 0,
  /** The most that were held at once. The bytes are those of the players' sources. */
  peak: { players: 0, bytes: 0 },
  mode: undefined as object | undefined,
  refusesMode: false,
  hasStarted: false,
  inCall: false,
  noise: seededNoise(99),
});

export const phone = {
  ...usual(),
  reset: (changes: Partial<ReturnType<typeof usual>> = {}) => void Object.assign(phone, usual(), changes),
  live: () => phone.players.filter(({ released }) => !released),

  /** Returns what happens when it is over. Android asks for no audio focus, so only the background pauses it. */
  interrupt(cause: 'call' | 'unplugged' | 'background') {
    const pauses = cause === 'background' || !isAndroid();
    const paused = phone.live().filter((player) => pauses && player.isPlaying());
    paused.forEach((player) => player.halt());
    phone.inCall = pauses && cause === 'call';
    return () => {
      phone.inCall = false;
      for (const player of paused) if (!player.released) player.begin();
    };
  },

  /** On Android a headset's Play button reaches the media session of every AudioPlayer. */
  pressHeadsetPlay() {
    for (const player of phone.live()) if (isAndroid() && player instanceof SimulatedPlayer) player.begin();
  },

  /** What left the speaker. Full scale is 1. */
  speaker(from = 0, to = wall()): Float32Array {
    const levels = new Float32Array(toSamples(to - from));
    for (const player of phone.players) player.mixInto(levels, from);
    return levels;
  },

  /** When each sound left the speaker. */
  heard: (from = 0, to = wall()): number[] =>
    onsets(phone.speaker(from, to), SAMPLE_RATE, { quiet: 0.012 }).map(({ at }) => from + at),
};

/** On Android every call but a change of volume waits for the UI thread. */
const onUiThread = () => isAndroid() && thread.block(phone.uiThread);

function startDelay(): number {
  const [least, most] = phone.hasStarted ? phone.laterStarts : [phone.firstStart, phone.firstStart];
  phone.hasStarted = true;
  return least + ((most - least) * (phone.noise() + 1)) / 2;
}

/** `played` is how many samples the player has sounded since it started. */
function addTo(levels: Float32Array, samples: Int16Array, volume: number, played: number): void {
  const fadeIn = isAndroid() ? toSamples(ANDROID.fadeIn) : 0;
  for (let i = 0; i < samples.length; i++, played++)
    levels[i] += ((played < fadeIn ? played / fadeIn : 1) * volume * samples[i]) / 32768;
}

/** What an AudioPlayer and an AudioPlaylist share. Positions count from the start of the first source. */
class Simulated {
  released = false;
  reads = 0;
  /** Every source that it was given. The first `removed` of them are no longer in the playlist. */
  sources: { base64: string; start: number; seconds: number }[] = [];
  removed = 0;
  /** When it sounded at the speaker, and from which position. */
  spans: { from: number; to: number; position: number; isSilent: boolean }[] = [];
  protected looping = false;
  private volumes = [{ from: -Infinity, volume: 1 }];
  private isFrozen: boolean;
  private wanted = false;
  private parked = 0;
  private loadedAt = Infinity;
  private seekEndsAt = 0;
  private listeners = new Set<(status: object) => void>();

  constructor(uri: string, reportsErrors: boolean) {
    const fault = phone.live().length < phone.mostPlayers ? phone.fault : phone.faultBeyond;
    this.isFrozen = fault === 'frozen';
    if (fault === 'create') throw new Error('No audio device');
    thread.block(phone.creating);
    phone.players.push(this);
    this.addSource(uri);
    if (fault !== 'load') this.emitAt((this.loadedAt = wall() + phone.loading));
    else if (reportsErrors) this.emitAt(wall() + phone.loading, { error: 'Source error' });
  }

  protected addSource(uri: string) {
    const base64 = uri.slice('data:audio/wav;base64,'.length);
    const bytes = Buffer.from(base64.slice(0, 60), 'base64').readUInt32LE(40);
    this.sources.push({ base64, start: this.length, seconds: bytes / 2 / SAMPLE_RATE });
    thread.block((phone.perMegabyte * bytes) / 1e6);
    if (!isAndroid()) phone.bytesWritten += WAV_HEADER_BYTES + bytes;
    const live = phone.live();
    const held = live.flatMap(({ sources, removed }) => sources.slice(removed));
    phone.peak = {
      players: Math.max(phone.peak.players, live.length),
      bytes: Math.max(
        phone.peak.bytes,
        sumBy(held, (source) => source.base64.length),
      ),
    };
  }

  protected get length() {
    const last = this.sources.at(-1);
    return last ? last.start + last.seconds : 0;
  }

  protected position(time = wall()) {
    const span = this.wanted ? this.spans.at(-1) : undefined;
    const position = span ? span.position + Math.max(0, Math.min(time, span.to) - span.from) : this.parked;
    return this.looping ? position % this.length : Math.min(position, this.length);
  }

  protected hasEnded = () => this.position() >= this.length;
  private isStarting = () => this.wanted && wall() < (this.spans.at(-1)?.from ?? 0) - phone.inFlight;
  isPlaying = () => this.wanted && !this.hasEnded() && (isAndroid() || !this.isStarting());

  protected status() {
    const position = this.position();
    const index = this.sources.findLastIndex(({ start }) => start <= position);
    // While it starts, an AVPlayer can give a time before its starting point, even a negative one.
    const early = !isAndroid() && this.isStarting() ? 0.02 : 0;
    return {
      isLoaded: wall() >= this.loadedAt,
      playing: this.isPlaying(),
      isBuffering: !isAndroid() && this.isStarting(),
      currentIndex: index - this.removed,
      currentTime: Math.floor(1000 * (position - this.sources[index].start)) / 1000 - early,
    };
  }

  private emitAt(time: number, extra = {}) {
    if (phone.dropsEvents) return;
    thread.post(time + 0.001, () => this.listeners.forEach((tell) => tell({ ...this.status(), ...extra })));
  }

  protected call() {
    if (this.released) throw new Error('Cannot use shared object that was already released');
    onUiThread();
  }

  begin() {
    if (this.wanted) return;
    this.wanted = true;
    const ready = this.isFrozen ? Infinity : Math.max(wall(), this.loadedAt, this.seekEndsAt);
    const fitsBuffer = isAndroid() && !this.looping && this.length - this.parked <= ANDROID.buffer;
    this.spans.push({
      from: ready + startDelay() + phone.inFlight,
      to: Infinity,
      position: this.parked,
      isSilent: fitsBuffer && wall() > Math.max(this.loadedAt, this.seekEndsAt) + ANDROID.stopsAfter,
    });
  }

  halt() {
    if (!this.wanted) return;
    this.parked = this.position();
    const span = this.spans.at(-1)!;
    span.to = Math.min(span.to, wall() + phone.inFlight);
    this.wanted = false;
  }

  get currentStatus() {
    this.call();
    this.reads++;
    return this.status();
  }

  get isLoaded() {
    this.call();
    return this.status().isLoaded;
  }

  set volume(volume: number) {
    if (this.released) this.call();
    this.volumes.push({ from: wall() + phone.inFlight, volume });
  }

  play() {
    this.call();
    if (phone.fault === 'play' || phone.inCall) throw new Error('Session activation failed');
    this.begin();
  }

  pause() {
    this.call();
    this.halt();
  }

  /**
   * Android answers before it is ready, and plays on even from the end. ExoPlayer reads a WAV file in pieces of
   * 100 ms, and drops every piece that begins before the position.
   */
  protected async seek(seconds: number, isExact: boolean) {
    this.call();
    if (!isAndroid() && wall() < this.loadedAt) throw new Error('Cannot seek before it is ready to play');
    // Without zero tolerances, iOS may stay where it is.
    if (!isAndroid() && !isExact) return;
    const goesOn = isAndroid() ? this.wanted : this.isPlaying();
    this.halt();
    this.parked = isAndroid() ? Math.ceil(Math.floor(seconds * 1000) / 100) / 10 : seconds;
    this.seekEndsAt = wall() + phone.seeking;
    if (goesOn) this.begin();
    if (!isAndroid()) await new Promise<void>((done) => thread.post(this.seekEndsAt, done));
  }

  addListener(_event: string, listener: (status: object) => void) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  release() {
    this.pause();
    this.released = true;
    this.listeners.clear();
  }

  /** Adds what it sounded to `levels`, which begin at the time `origin`. */
  mixInto(levels: Float32Array, origin: number) {
    const decoded = new Map<string, Int16Array>();
    const indexOf = (time: number) => Math.min(levels.length, Math.max(0, toSamples(time - origin)));
    for (const span of this.spans.filter(({ isSilent }) => !isSilent)) {
      const startsAt = toSamples(span.from - origin);
      this.volumes.forEach(({ from, volume }, i) => {
        const first = indexOf(Math.max(span.from, from));
        const end = indexOf(Math.min(span.to, this.volumes[i + 1]?.from ?? Infinity));
        for (let at = first; at < end && volume > 0;) {
          const played = toSamples(origin - span.from + span.position) + at;
          const sample = Math.max(0, this.looping ? played % toSamples(this.length) : played);
          const source = this.sources.find(({ start, seconds }) => sample < toSamples(start + seconds));
          if (!source) break;
          const { base64, start } = source;
          if (!decoded.has(base64))
            decoded.set(
              base64,
              new Int16Array(new Uint8Array(Buffer.from(base64, 'base64')).buffer, WAV_HEADER_BYTES),
            );
          const samples = decoded
            .get(base64)!
            .subarray(sample - toSamples(start))
            .subarray(0, end - at);
          addTo(levels.subarray(at), samples, volume, at - startsAt);
          at += samples.length;
        }
      });
    }
  }
}

class SimulatedPlayer extends Simulated {
  constructor(
    uri: string,
    readonly options: object,
  ) {
    super(uri, true);
  }

  set loop(loop: boolean) {
    this.call();
    this.looping = loop;
  }

  seekTo = (seconds: number, before?: number, after?: number) =>
    this.seek(seconds, before === 0 && after === 0);

  /** Only takes it off the module's list. */
  remove() {}
}

/** On iOS, all but adding to the end of a playlist leaves a gap and writes its files again, so the rest throws. */
class SimulatedPlaylist extends Simulated {
  constructor(uri: string, loop: string) {
    super(uri, isAndroid());
    if (loop !== 'none' && !isAndroid()) throw new Error('A looped playlist has a gap on iOS');
    this.looping = loop === 'single';
  }

  async seekTo(seconds: number, ...more: unknown[]) {
    if (more.length > 0) throw new Error('Received too many arguments');
    return this.seek(seconds, false);
  }

  /** A playlist that has run dry stays so. */
  add({ uri }: { uri: string }) {
    this.call();
    const ranDry = this.position(wall() + phone.inFlight + phone.loading) >= this.length;
    const span = this.spans.at(-1);
    if (ranDry && span) span.to = Math.min(span.to, span.from + this.length - span.position);
    this.addSource(uri);
  }

  remove(index: number) {
    this.call();
    if (!isAndroid() || index !== 0 || this.status().currentIndex === 0) throw new Error('This leaves a gap');
    this.removed++;
  }

  /** iOS drops the last item when it ends. */
  protected status() {
    return { ...super.status(), ...(!isAndroid() && this.hasEnded() && { currentTime: 0 }) };
  }

  /** Only takes it off the module's list. */
  destroy() {}
}

export const createAudioPlayer = ({ uri }: { uri: string }, options: object) =>
  new SimulatedPlayer(uri, options);

export const createAudioPlaylist = ({
  sources,
  loop = 'none',
}: {
  sources: { uri: string }[];
  loop?: string;
}) => new SimulatedPlaylist(sources[0].uri, loop);

export async function setAudioModeAsync(mode: object) {
  phone.mode = mode;
  if (phone.refusesMode) throw new Error('Refused');
}
