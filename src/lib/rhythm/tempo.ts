/** Each name holds up to, and not including, its tempo. */
const MARKINGS: [below: number, name: string][] = [
  [40, 'Grave'],
  [60, 'Largo'],
  [66, 'Larghetto'],
  [76, 'Adagio'],
  [108, 'Andante'],
  [120, 'Moderato'],
  [156, 'Allegro'],
  [176, 'Vivace'],
  [200, 'Presto'],
  [Infinity, 'Prestissimo'],
];

export const tempoMarking = (bpm: number): string => MARKINGS.find(([below]) => bpm < below)![1];

/** 0:07, 12:30 or 1:02:03. */
export function clockText(seconds: number): string {
  const two = (value: number) => String(value % 60).padStart(2, '0');
  const minutes = Math.floor(seconds / 60);
  return `${minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${two(minutes)}`}:${two(seconds)}`;
}
