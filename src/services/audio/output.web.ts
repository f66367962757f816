/** Plays clips in a browser through Web Audio, whose buffer sources start, loop and stop on the sample. */
import { range } from 'es-toolkit/math/range';

import { soften, type Clip } from '@/lib/sound/clip';
import { FULL_SCALE, SAMPLE_RATE } from '@/lib/sound/sound';

import type { Output } from './types';

/** Seconds: enough for the audio thread to be told in time. */
const HEAD_START = 0.02;
/** Seconds: covers rendering the clip as well. */
const NOTICE = 0.06;
/** Seconds: long enough not to pop, and over before the next clip's first beat. */
const FADE = 0.01;
/** The limiter sees levels up to this many times full scale. */
const LIMITER_RANGE = 4;

function openSpeaker() {
  // At the clips' own rate, so that the browser resamples once, with its good resampler.
  const context = new AudioContext({ sampleRate: SAMPLE_RATE, latencyHint: 'interactive' });
  const curve = range(4097).map((i) => soften((i / 2048 - 1) * LIMITER_RANGE));
  const limiter = new WaveShaperNode(context, { curve });
  limiter.connect(context.destination);
  return { context, limiter };
}

export function createOutput(): Output {
  let speaker: ReturnType<typeof openSpeaker> | undefined;
  /** The context's time minus the engine's. */
  let origin = 0;
  const clips = new Set<() => void>();
  const taps = new Set<() => void>();

  function wake() {
    speaker ??= openSpeaker();
    return { ...speaker, running: speaker.context.resume() };
  }

  const latency = () => (speaker ? speaker.context.baseLatency + (speaker.context.outputLatency || 0) : 0);

  /** A source for the clip. Its `fadeOut` stays in `group` until it has ended. */
  function connect({ samples, loop }: Clip, group: Set<() => void>) {
    const { context, limiter } = speaker!;
    const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE);
    buffer.getChannelData(0).set(samples);
    const source = new AudioBufferSourceNode(context, { buffer, loop });
    const fader = new GainNode(context, { gain: 1 / FULL_SCALE / LIMITER_RANGE });
    source.connect(fader).connect(limiter);
    const fadeAt = (time: number) => {
      fader.gain.setTargetAtTime(0, time, FADE / 6);
      source.stop(time + FADE);
    };
    const fadeOut = () => {
      if (group.delete(fadeOut)) fadeAt(context.currentTime);
    };
    group.add(fadeOut);
    source.onended = () => {
      group.delete(fadeOut);
      fader.disconnect();
    };
    return { source, fadeAt, fadeOut };
  }

  const onSample = (time: number) => Math.round(time * SAMPLE_RATE) / SAMPLE_RATE;

  // Opening the speaker takes a moment, so it is done on the first touch, ahead of the first sound.
  addEventListener('pointerdown', () => void new Promise((done) => done(wake().running)).catch(() => {}), {
    once: true,
  });

  return {
    notice: () => NOTICE + latency(),

    play(clip, start, now) {
      const { context, running } = wake();
      let failed = false;
      running.catch(() => (failed = true));
      const isFirst = clips.size === 0;
      const { source, fadeAt, fadeOut } = connect(clip, clips);
      const wait = start - now();
      const wanted = Math.max(context.currentTime + HEAD_START, context.currentTime - latency() + wait);
      // After a rest the clocks are still in step, and the old origin keeps the beat exact.
      if (isFirst && (wait < NOTICE || Math.abs(origin + start - wanted) > NOTICE)) origin = wanted - start;
      const due = onSample(origin + start);
      // A clip that is late joins part-way through, so that the beat stays where it was.
      const late = onSample(Math.max(0, context.currentTime - due));
      const joinAt = late > 0 ? late + onSample(HEAD_START) : 0;
      source.start(due + joinAt, clip.loop ? joinAt % source.buffer!.duration : joinAt);
      return {
        position: () => context.currentTime - latency() - due,
        isHeld: () => context.state !== 'running',
        hasFailed: () => failed,
        stopAt: (time) => fadeAt(Math.max(context.currentTime, origin + time)),
        stop: fadeOut,
      };
    },

    tap(_key, render, onSounding) {
      const { running } = wake();
      connect(render(), taps).source.start();
      running.then(onSounding, () => {});
    },

    stopTaps: () => taps.forEach((fadeOut) => fadeOut()),
  };
}
