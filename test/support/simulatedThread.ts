/** A phone's JavaScript thread on a clock of its own: timers fire on display frames, and work holds them up. */
import { setImmediate as promisesSettled } from 'node:timers/promises';

const FRAME_MS = 1000 / 60;

interface Task {
  id: number;
  at: number;
  run: () => void;
}

let [time, waited] = [0, 0];
const tasks = new Map<number, Task>();
let lastId = 0;

function timer(run: () => void, ms = 0, id = ++lastId): number {
  tasks.set(id, { id, at: (Math.floor((time + ms) / FRAME_MS + 1e-6) + 1) * FRAME_MS, run });
  return id;
}

function interval(run: () => void, ms: number, id = ++lastId): number {
  return timer(() => (interval(run, ms, id), run()), ms, id);
}

const cancel = (id: number) => tasks.delete(id);

export const thread = {
  /** Milliseconds of work done since it was last asked, which is whenever the clock is read. */
  workDone: (): number => 0.02,
  /** Called after each stretch of work, with its milliseconds, and how many of them it waited for native code. */
  onBusy(_ms: number, _waited: number) {},

  /** Takes over the global timers and clocks, and forgets what was waiting. */
  install() {
    tasks.clear();
    time = 0;
    Object.assign(thread, { workDone: () => 0.02, onBusy() {} });
    Object.assign(globalThis, { setTimeout: timer, setInterval: interval, requestAnimationFrame: timer });
    Object.assign(globalThis, { clearTimeout: cancel, clearInterval: cancel, cancelAnimationFrame: cancel });
    Date.now = performance.now = () => (time += thread.workDone());
  },

  seconds: () => performance.now() / 1000,
  block(seconds: number) {
    time += 1000 * seconds;
    waited += 1000 * seconds;
  },
  /** An event from native code, which does not wait for a frame. */
  post: (seconds: number, run: () => void) =>
    void tasks.set(++lastId, { id: lastId, at: 1000 * seconds, run }),
  /** Blocks JavaScript for 400 ms in every 1.3 s from now on. */
  stall: () => void interval(() => thread.block(0.4), 1300),

  /** Does `first` now, as a press would, and lets time pass. */
  async run(seconds: number, first = () => {}): Promise<void> {
    const end = time + 1000 * seconds;
    thread.post(time / 1000, first);
    for (;;) {
      const waiting = Array.from(tasks.values()).sort((a, b) => a.at - b.at);
      const next = waiting[0]?.at ?? Infinity;
      time = Math.max(time, Math.min(next, end));
      if (next > end) return;
      const due = waiting.filter(({ at }) => at <= time);
      const began = time;
      waited = 0;
      thread.workDone();
      for (const { id, run } of due) if (tasks.delete(id)) run();
      await promisesSettled();
      thread.onBusy(performance.now() - began, waited);
    }
  },
};
