/** Renders passages to clips, and hands over from one clip to the next. */
import type { Passage } from '@/lib/rhythm/passage';
import { renderClip } from '@/lib/sound/clip';
import { SEAM_SILENCE, SAMPLE_RATE } from '@/lib/sound/sound';
import { secondsOf } from '@/lib/sound/voices';

import { createClock, type Finding, type ScheduledClip } from './clock';
import type { Output } from './types';

export function createSchedule(output: Output, report: (finding: Finding) => void) {
  let clips: ScheduledClip[] = [];
  const now = createClock((time) => clips.find(({ start, end }) => start <= time && time < end), report);

  function drop(shouldGo = (_clip: ScheduledClip) => true): void {
    const going = clips.filter(shouldGo);
    clips = clips.filter((clip) => !going.includes(clip));
    for (const { player } of going) player.stop();
  }

  /** Ends a clip once its last sound before `time` has died away, which leaves a late timer room to spare. */
  function endBefore(clip: ScheduledClip, time: number): void {
    const { start, lap, sounds } = clip;
    const lapStart = start + (lap ? Math.floor((time - start) / lap) * lap : 0);
    const wanted = sounds.filter(({ when }) => lapStart + when < time);
    const ends = wanted.map((sound) => lapStart + sound.when + secondsOf(sound));
    const nextSound = lapStart + (sounds[wanted.length]?.when ?? (lap ?? Infinity) + sounds[0].when);
    clip.end = Math.min(clip.end, time, Math.max(lapStart, ...ends));
    clip.nextSound = Math.min(clip.nextSound, nextSound);
    clip.player.stopAt(clip.end, clip.nextSound);
  }

  function add(passage: Passage, noteVolume: number): void {
    const start = passage.start - SEAM_SILENCE;
    const sounds = passage.sounds.map((sound) => ({ ...sound, when: sound.when + SEAM_SILENCE }));
    const time = clips.length > 0 ? now() : start;
    drop((clip) => clip.start > start - 1e-6 || clip.end < time);
    for (const clip of clips) endBefore(clip, start);
    if (sounds.length === 0) return;
    const lap = passage.loop ? passage.seconds : undefined;
    const clip = renderClip(sounds, noteVolume, lap);
    const player = output.play(clip, start, now);
    clips.push({ player, sounds, start, lap, end: Infinity, nextSound: Infinity });
    if (!lap) endBefore(clips.at(-1)!, start + clip.samples.length / SAMPLE_RATE);
  }

  const earliestStart = () => now() + SEAM_SILENCE + (clips.length > 0 ? output.notice() : 0);
  return { now, add, drop, earliestStart };
}
