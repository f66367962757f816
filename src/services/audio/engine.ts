/** The app's one engine, on this platform's output. */
import { createClipEngine } from './clipEngine';
import { createOutput } from './output';

export const engine = createClipEngine(createOutput());
