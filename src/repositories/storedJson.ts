/**
 * One AsyncStorage key holding JSON. A save is an edit applied to what is stored at that moment, never a
 * copy of what is in memory. So whatever this version cannot read, or failed to read, is still there after.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';

export type Edit<Raw> = (stored: Raw) => Raw;

export interface StoredFormat<Raw, Value> {
  key: string;
  empty: Raw;
  isRaw(json: unknown): json is Raw;
  /** Makes the best of it, and never throws. */
  decode(stored: Raw): Value;
}

export interface StorageListener<Value> {
  /** What was stored has been read, with any unsaved edits applied. */
  onRead(value: Value): void;
  onError(): void;
}

export interface StoredJson<Raw> {
  /** Reads, or tries again what failed. Resolves to whether all is now read and saved. */
  sync(): Promise<boolean>;
  save(edit: Edit<Raw>): Promise<boolean>;
}

export function openStoredJson<Raw, Value>(
  format: StoredFormat<Raw, Value>,
  listener: StorageListener<Value>,
): StoredJson<Raw> {
  const { key, empty } = format;
  const unsaved: Edit<Raw>[] = [];
  let hasRead = false;
  let queue = Promise.resolve(true);
  /** The sync that has not begun yet, which later edits can join. */
  let waiting: Promise<boolean> | undefined;

  function parse(text: string | null): Raw | undefined {
    try {
      const json: unknown = JSON.parse(text ?? 'null') ?? empty;
      return format.isRaw(json) ? json : undefined;
    } catch {
      return undefined;
    }
  }

  async function readAndWrite(): Promise<void> {
    if (hasRead && unsaved.length === 0) return;
    const text = await AsyncStorage.getItem(key);
    const stored = parse(text);
    if (!stored) {
      listener.onError();
      await AsyncStorage.setItem(`${key}.unreadable.${Date.now()}`, text!);
    }
    const edits = unsaved.length;
    const edited = unsaved.reduce((raw, edit) => edit(raw), stored ?? empty);
    if (!hasRead) listener.onRead(format.decode(edited));
    hasRead = true;
    if (edits > 0 || !stored) await AsyncStorage.setItem(key, JSON.stringify(edited));
    unsaved.splice(0, edits);
  }

  function sync(): Promise<boolean> {
    waiting ??= queue = queue.then(async () => {
      waiting = undefined;
      try {
        await readAndWrite();
        return true;
      } catch {
        listener.onError();
        return false;
      }
    });
    return waiting;
  }

  return {
    sync,
    save(edit) {
      unsaved.push(edit);
      return sync();
    },
  };
}
