/** The text of a number field while it is being typed in, and the message when what was typed is refused. */
import { useEffect, useEffectEvent, useState } from 'react';

import type { Range } from '@/constants/limits';
import { readWholeNumber } from '@/lib/forms/wholeNumber';
import { showToast } from '@/stores/toastStore';

export interface NumberField {
  label: string;
  range: Range;
  value: number;
  onChange: (value: number) => void;
  /** The value moves without the user, which must not interrupt typing. */
  changesByItself?: boolean;
}

interface State {
  /** The value that the rest belongs to. */
  value: number;
  /** The value when the field took the keyboard. Showing a newer one would undo the selection. */
  held?: number;
  draft?: string;
  refused?: boolean;
}

let finishPending: (() => void) | undefined;

/** Takes what is being typed. On a phone, a field hears that it has lost the keyboard only after a button has acted. */
export const finishTyping = () => finishPending?.();

export const afterTyping =
  <Value>(change: (value: Value) => void) =>
  (value: Value) => {
    finishTyping();
    change(value);
  };

export function useNumberDraft({ label, range, value, onChange, changesByItself }: NumberField) {
  const [state, setState] = useState<State>({ value });
  const { held, draft, refused } = state;
  // A new value ends the message for good. Unless it came by itself, it ends the typing too.
  if (state.value !== value)
    setState(changesByItself ? { value, held, draft } : { value, held: held === undefined ? held : value });

  const typed = draft === undefined ? undefined : readWholeNumber(draft, range);
  const rule = `Enter a whole number from ${range.min} to ${range.max}`;

  function commit(next: number): void {
    setState({ value });
    onChange(next);
  }
  const finish = () =>
    typed === undefined ? setState({ value, refused: refused || draft !== undefined }) : commit(typed);

  useEffect(() => {
    if (draft === undefined) return;
    finishPending = finish;
    return () => {
      if (finishPending === finish) finishPending = undefined;
    };
  });

  // On a phone, a field that is closed while it has the keyboard never hears that it lost it. In a browser it
  // does, but its message goes with it.
  const onClose = useEffectEvent(() => {
    if (typed !== undefined) onChange(typed);
    else if (refused || draft !== undefined) showToast(`${label} stays at ${value}. ${rule}.`);
  });
  useEffect(() => () => onClose(), []);

  return {
    /** What − and + start from. */
    current: typed ?? value,
    commit,
    error: refused ? rule : undefined,
    inputProps: {
      value: draft ?? String(held ?? value),
      onFocus: () => setState({ ...state, held: value }),
      onChangeText: (text: string) => setState({ value, held, draft: text }),
      onSubmitEditing: finish,
      onBlur: finish,
    },
  };
}
