import { useDeferredValue, type ReactNode } from 'react';

/** Builds its children just after the rest of the screen is up, so that a press is answered sooner. */
export const Later = ({ children }: { children: ReactNode }) => useDeferredValue(true, false) && children;
