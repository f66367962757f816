/**
 * One AsyncStorage key holding JSON. A save is an edit applied to what is stored at that moment, never a
 * copy of what is in memory. So whatever this version cannot read, or failed to read, is still there after.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import debounce from 'es-toolkit/compat/debounce';

export type Edit<Raw> = (stored: Raw) => Raw;

export interface StoredFormat<Raw, Value> {
  key: string;
  empty: Raw;
  isRaw(json: unknown): json is Raw;
  /** Brings what an earlier version stored up to date, before it is decoded or edited. */
  upgrade?(stored: Raw): Raw;
  /** Makes the best of it, and never throws. */
  decode(stored: Raw): Value;
}

/** Unread: no read has worked yet. Damaged: the text is not what the key should hold, and counts as empty. */
export type ReadStatus = 'unread' | 'damaged' | 'read';

export interface StorageListener<Value> {
  /** What was stored has been read, with any unsaved edits applied. */
  onRead(value: Value): void;
  onStatus?(status: ReadStatus): void;
  /** Called once for a fault and once for each save that meets it, but not for retries. */
  onError(key: string): void;
}

export interface StoredJson<Raw> {
  /** Reads, or tries again what failed. Never rejects. */
  sync(): Promise<void>;
  /** Resolves after the first try. `onSaved` waits for the try that works. */
  save(edit: Edit<Raw>, onSaved?: () => void): Promise<void>;
}

/** The syncs that failed. When any key is written, storage works again, so they are all retried. */
const retries = new Set<() => Promise<void>>();

/** An edit that could not be saved is also tried this often, for as long as the app is open. */
const RETRY_MS = 3000;

/** Keeps one copy of a damaged text, without replacing the copy of an earlier one. */
async function setAside(key: string, text: string, number = 1): Promise<void> {
  const copyKey = `${key}.unreadable.${number}`;
  const kept = await AsyncStorage.getItem(copyKey);
  if (kept === null) await AsyncStorage.setItem(copyKey, text);
  else if (kept !== text) await setAside(key, text, number + 1);
}

export function openStoredJson<Raw, Value>(
  format: StoredFormat<Raw, Value>,
  listener: StorageListener<Value>,
): StoredJson<Raw> {
  const { key, empty } = format;
  const unsaved: { edit: Edit<Raw>; onSaved?: () => void }[] = [];
  let status: ReadStatus = 'unread';
  let hasReported = false;
  let queue = Promise.resolve();
  /** The sync that has not begun yet, which later edits can join. */
  let waiting: Promise<void> | undefined;

  function parse(text: string | null): Raw | undefined {
    try {
      const json: unknown = JSON.parse(text ?? 'null') ?? empty;
      return format.isRaw(json) ? (format.upgrade?.(json) ?? json) : undefined;
    } catch {
      return undefined;
    }
  }

  function report(): void {
    if (!hasReported) listener.onError(key);
    hasReported = true;
  }

  function setStatus(now: ReadStatus): void {
    if (now === status) return;
    status = now;
    listener.onStatus?.(now);
    if (now === 'damaged') report();
  }

  async function readAndWrite(): Promise<void> {
    if (status !== 'unread' && unsaved.length === 0) return;
    const text = await AsyncStorage.getItem(key);
    const stored = parse(text);
    const saves = unsaved.length;
    const edited = unsaved.reduce((raw, { edit }) => edit(raw), stored ?? empty);
    if (status === 'unread') listener.onRead(format.decode(edited));
    setStatus(stored ? 'read' : 'damaged');
    // Edits that change nothing write nothing, so a damaged text stays until there is something to replace it.
    const newText = saves > 0 && JSON.stringify(edited);
    if (newText && newText !== (stored ? text : JSON.stringify(empty))) {
      if (!stored) await setAside(key, text!);
      await AsyncStorage.setItem(key, newText);
      setStatus('read');
      retries.forEach((retry) => void retry());
    }
    for (const { onSaved } of unsaved.splice(0, saves)) onSaved?.();
  }

  const syncLater = debounce(sync, RETRY_MS);

  function sync(): Promise<void> {
    waiting ??= queue = queue.then(async () => {
      waiting = undefined;
      retries.delete(sync);
      try {
        await readAndWrite();
      } catch {
        retries.add(sync);
        if (unsaved.length > 0) syncLater();
        report();
      }
    });
    return waiting;
  }

  return {
    sync,
    save(edit, onSaved) {
      unsaved.push({ edit, onSaved });
      hasReported = false;
      return sync();
    },
  };
}
