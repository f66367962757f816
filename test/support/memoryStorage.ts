/** Stands in for AsyncStorage, and can be told to fail. */
export function createMemoryStorage(stored: Record<string, unknown> = {}) {
  const texts = new Map(
    Object.entries(stored).map(([key, value]) => [
      key,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]),
  );
  const failures: string[] = [];
  const lastingFailures = new Set<string>();

  async function attempt(call: string) {
    await Promise.resolve();
    if ([...lastingFailures].some((failure) => call.startsWith(failure))) throw new Error(`${call} failed`);
    const index = failures.findIndex((failure) => call.startsWith(failure));
    if (index >= 0) throw new Error(`${failures.splice(index, 1)} failed`);
  }

  return {
    texts,
    json: (key: string) => JSON.parse(texts.get(key) ?? 'null'),
    /** Each of these calls, such as "read presets" or "write settings", fails once. */
    failOnce: (...calls: string[]) => void failures.push(...calls),
    /** Calls that start so, such as "write", fail until the returned function is called. */
    keepFailing(call: string) {
      lastingFailures.add(call);
      return () => void lastingFailures.delete(call);
    },
    async getItem(key: string) {
      await attempt(`read ${key}`);
      return texts.get(key) ?? null;
    },
    async setItem(key: string, text: string) {
      await attempt(`write ${key}`);
      texts.set(key, text);
    },
    async removeItem(key: string) {
      texts.delete(key);
    },
  };
}
