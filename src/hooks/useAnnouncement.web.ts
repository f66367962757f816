/** A browser announces an alert by itself. */
export function useAnnouncement(_message?: string): void {}
