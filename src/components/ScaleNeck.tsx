import type { WatchSpot } from '@/components/neck/Highlight';
import { Marks } from '@/components/neck/Marks';
import { Neck, type Stretch } from '@/components/neck/Neck';
import type { ScrollOptions } from '@/components/neck/useNeckScroll';
import { markScale, type Focus, type ShownChord } from '@/lib/neck/markers';
import { fingersOf } from '@/lib/positions/fingers';
import { fretsIn, type FretRange, type Position, type Spot } from '@/lib/positions/position';
import { litSpot } from '@/lib/rhythm/score';
import { pitchClassNames } from '@/lib/theory/spelling';
import { tapNote, usePlayer } from '@/stores/playerStore';
import { useSettings } from '@/stores/settingsStore';
import { useSetup } from '@/stores/setupStore';
import { guardLastTouch } from '@/stores/tapGuardStore';

interface Marked {
  /** Undefined for the whole neck. */
  position?: Position;
  /** Shown in place of a position. */
  focus?: Focus;
  chord?: ShownChord;
  /** The index of a scale note that is lit all over the neck. */
  litNote?: number;
  /** Without it, there are no brackets. */
  onPressBracket?(place: Position): void;
}

interface Props extends Marked, Pick<ScrollOptions, 'revealKey' | 'onView'> {
  width: number;
  height: number;
}

const playFret = ({ midi }: Spot) => tapNote(midi);

const watchSpot: WatchSpot = (listener) => {
  listener(litSpot(usePlayer.getState().cue));
  return usePlayer.subscribe(({ cue }, before) => {
    if (litSpot(cue) !== litSpot(before.cue)) listener(litSpot(cue));
  });
};

/** A chord may reach past its position. */
function widened(frets: FretRange, { shape, arpeggio }: Partial<ShownChord> = {}): FretRange {
  const reached = [...(shape?.spots ?? []), ...(Array.isArray(arpeggio) ? arpeggio : [])].map(
    ({ fret }) => fret,
  );
  return { fretMin: Math.min(frets.fretMin, ...reached), fretMax: Math.max(frets.fretMax, ...reached) };
}

function ScaleMarks({ position, focus, chord, litNote, onPressBracket, ...stretch }: Marked & Stretch) {
  const { neckScale, places } = useSetup();
  const labelMode = useSettings((settings) => settings.labelMode);
  const solfegeMode = useSettings((settings) => settings.solfegeMode);
  const spelled = focus?.spelled ?? neckScale;
  const cells = focus?.cells ?? (position && labelMode === 'finger' ? fingersOf(position) : position?.cells);
  return (
    <Marks
      {...stretch}
      markerAt={markScale(spelled, { labelMode, solfegeMode, cells, litNote, ...chord })}
      barre={chord?.alone ? chord.shape?.barre : undefined}
      noteNames={pitchClassNames(spelled)}
      places={onPressBracket ? places : []}
      chosen={position}
      onPressFret={playFret}
      onPressBracket={(place) => {
        // The brackets move under the finger.
        guardLastTouch();
        onPressBracket?.(place);
      }}
    />
  );
}

/** The neck with the current scale, the current tuning and the playing note on it. */
export function ScaleNeck({ width, height, revealKey, onView, ...marked }: Props) {
  const { position, focus, chord, onPressBracket } = marked;
  const shape = chord?.alone ? chord.shape : undefined;
  const enlarged = focus ?? position ?? shape;
  return (
    <Neck
      {...{ width, height, revealKey, onView, shape, watchSpot }}
      strings={useSetup(({ tuning }) => tuning.strings)}
      fretCount={useSettings((settings) => settings.fretCount)}
      mirrored={useSettings((settings) => settings.leftHanded)}
      withBrackets={useSetup(({ places }) => !!onPressBracket && places.length > 0)}
      focus={enlarged && widened(enlarged, chord)}
      target={chord?.shape}
      // Sized for the widest position, so that the neck keeps its scale from one to the next.
      span={useSetup(
        ({ places }) => enlarged && Math.max(...[enlarged, ...(onPressBracket ? places : [])].map(fretsIn)),
      )}
      // What is about to sound has to be in view by its first note.
      jumps={usePlayer(({ activity }) => activity !== undefined && activity !== 'metronome')}
    >
      {(stretch) => <ScaleMarks {...marked} {...stretch} />}
    </Neck>
  );
}
