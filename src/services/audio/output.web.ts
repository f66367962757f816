/** Plays clips in a browser through Web Audio, whose buffer sources start, loop and stop on the sample. */
import { range } from 'es-toolkit/math/range';
import { delay } from 'es-toolkit/promise/delay';

import { clipKey, renderClip, soften, type Clip } from '@/lib/sound/clip';
import { FULL_SCALE, SAMPLE_RATE, toSamples } from '@/lib/sound/sound';
import { allAtOnce } from '@/lib/sound/slices';

import { inSlices, PATIENCE } from './time';
import type { ClipPlayer, Output } from './types';

/** Seconds: enough for the audio thread to be told in time. */
const HEAD_START = 0.02;
/** Seconds: long enough not to pop, and over before the next clip's first beat. */
const FADE = 0.01;
/** The limiter sees levels up to this many times full scale. */
const LIMITER_RANGE = 4;

const onSample = (time: number) => toSamples(time) / SAMPLE_RATE;

function openSpeaker() {
  // At the clips' own rate, so that the browser resamples once, with its good resampler.
  const context = new AudioContext({ sampleRate: SAMPLE_RATE, latencyHint: 'interactive' });
  const curve = range(4097).map((i) => soften((i / 2048 - 1) * LIMITER_RANGE));
  const limiter = new WaveShaperNode(context, { curve });
  limiter.connect(context.destination);
  return { context, limiter };
}

function toBuffer(samples: Int16Array): AudioBuffer {
  const buffer = new AudioBuffer({ length: samples.length, sampleRate: SAMPLE_RATE });
  buffer.getChannelData(0).set(samples);
  return buffer;
}

const bufferOf = (clip: Clip) => toBuffer(allAtOnce(renderClip(clip)));

/** Stands in when the browser has no audio device. */
const FAILED: ClipPlayer = {
  whenLoaded: (act) => act(),
  read: () => ({ position: 0, state: 'failed' }),
  playAt() {},
  append() {},
  stopAt() {},
  stop() {},
};

export function createOutput(): Output {
  let speaker: ReturnType<typeof openSpeaker> | undefined;
  let prepared: { key: string; buffer: AudioBuffer } | undefined;
  /** The context's time minus the engine's. */
  let origin = 0;
  let openClips = 0;
  const taps = new Set<() => void>();

  function wake(): Promise<void> {
    speaker ??= openSpeaker();
    return speaker.context.resume();
  }

  const latency = () => (speaker ? speaker.context.baseLatency + (speaker.context.outputLatency || 0) : 0);

  /** Buffers that share a volume, and fade out together. */
  function openChannel(volume: number) {
    const { context, limiter } = speaker!;
    const fader = new GainNode(context, { gain: volume / FULL_SCALE / LIMITER_RANGE });
    fader.connect(limiter);
    const sources = new Set<AudioBufferSourceNode>();
    return {
      /** The source that it returns has to be started. */
      add(buffer: AudioBuffer, loop = false) {
        const source = new AudioBufferSourceNode(context, { buffer, loop });
        sources.add(source);
        source.onended = () => sources.delete(source);
        source.connect(fader);
        return source;
      },
      /** On the context's clock. */
      fadeAt(time: number) {
        const from = Math.max(context.currentTime, time);
        fader.gain.setTargetAtTime(0, from, FADE / 6);
        sources.forEach((source) => source.stop(from + FADE));
      },
    };
  }

  function open(clip: Clip, skip: number): ClipPlayer {
    let [failed, stopped] = [false, false];
    wake().catch(() => (failed = true));
    const { context } = speaker!;
    const buffer = prepared?.key === clipKey(clip) ? prepared.buffer : bufferOf(clip);
    const channel = openChannel(1);
    const fromSilence = openClips++ === 0;
    /** On the context's clock. */
    let [start, end] = [Infinity, Infinity];

    /** A clip that is late joins part-way through, so that the beat stays where it was. */
    function play(source: AudioBufferSourceNode, time: number, from: number): void {
      const { duration } = source.buffer!;
      const late = context.currentTime > time ? onSample(context.currentTime - time + HEAD_START) : 0;
      source.start(time + late, source.loop ? (from + late) % duration : late);
      end = time + duration;
    }

    return {
      whenLoaded: (act) => act(),
      playAt(time) {
        const source = channel.add(buffer, clip.kind === 'loop');
        if (fromSilence) origin = context.currentTime + HEAD_START - time;
        start = onSample(origin + time);
        play(source, start, onSample(skip));
      },
      append: (link) => void (stopped || play(channel.add(bufferOf(link)), onSample(end), 0)),
      read: () => ({
        position: context.currentTime - latency() - start,
        state: failed ? 'failed' : context.state === 'running' ? 'ready' : 'held',
      }),
      stopAt: (time) => channel.fadeAt(origin + time),
      stop() {
        stopped = true;
        openClips--;
        channel.fadeAt(0);
      },
    };
  }

  // Opening the speaker takes a moment, so it is done on the first touch, ahead of the first sound.
  addEventListener('pointerdown', () => void new Promise((done) => done(wake())).catch(() => {}), {
    once: true,
  });

  return {
    notice: () => HEAD_START + latency(),
    canSkip: true,
    longestQueue: Infinity,

    async prepare(clip) {
      const key = clipKey(clip);
      if (prepared?.key !== key) prepared = { key, buffer: toBuffer(await inSlices(renderClip(clip))) };
    },

    open(clip, skip) {
      try {
        return open(clip, skip);
      } catch {
        return FAILED;
      }
    },

    /** A note is made in about a millisecond here. */
    prepareTaps() {},

    async tap(clip, volume, onResult) {
      try {
        const running = wake().then(() => true);
        const channel = openChannel(volume);
        const fadeOut = () => channel.fadeAt(0);
        taps.add(fadeOut);
        const source = channel.add(bufferOf(clip));
        source.addEventListener('ended', () => taps.delete(fadeOut));
        source.start();
        onResult(await Promise.race([running, delay(1000 * PATIENCE).then(() => false)]));
      } catch {
        onResult(false);
      }
    },

    stopTaps: () => taps.forEach((fadeOut) => fadeOut()),
  };
}
