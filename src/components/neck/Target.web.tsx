import type { TargetProps } from './Target';

const BARE = { position: 'absolute', padding: 0, border: 0, background: 'none', cursor: 'pointer' } as const;

/** A neck has up to 200 of these, and a plain button costs a browser a fraction of what a Pressable does. */
export const Target = ({ label, box, selected, onPress }: TargetProps) => (
  <button
    type="button"
    aria-label={label}
    aria-pressed={selected}
    style={{ ...BARE, ...box }}
    onClick={onPress}
  />
);
