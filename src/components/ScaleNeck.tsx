import type { WatchSpot } from '@/components/neck/Highlight';
import { Neck } from '@/components/neck/Neck';
import type { ScrollOptions } from '@/components/neck/useNeckScroll';
import { markScale, type Focus, type MarkerOptions, type ShownChord } from '@/lib/neck/markers';
import { fingersOf } from '@/lib/positions/fingers';
import type { FretRange, Position, Spot } from '@/lib/positions/position';
import { arpeggioIn } from '@/lib/practice/arpeggio';
import { litSpot } from '@/lib/rhythm/score';
import { pitchClassNames } from '@/lib/theory/spelling';
import { tapNote, usePlayer } from '@/stores/playerStore';
import { useSettings } from '@/stores/settingsStore';
import { useSetup } from '@/stores/setupStore';
import { guardLastTouch } from '@/stores/tapGuardStore';

interface Props
  extends Pick<MarkerOptions, 'chord' | 'shape' | 'litNote'>, Pick<ScrollOptions, 'revealKey' | 'onView'> {
  width: number;
  height: number;
  /** Undefined for the whole neck. */
  position?: Position;
  /** Shown in place of a position. */
  focus?: Focus;
  /** A chord over the scale. `chord` and `shape` are shown alone. */
  over?: ShownChord;
  /** Without it, there are no brackets. */
  onPressBracket?(place: Position): void;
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

/** The neck with the current scale, the current tuning and the playing note on it. */
export function ScaleNeck({ position, focus, chord, shape, over, litNote, onPressBracket, ...rest }: Props) {
  const { tuning, neckScale, places } = useSetup();
  const labelMode = useSettings((settings) => settings.labelMode);
  const solfegeMode = useSettings((settings) => settings.solfegeMode);
  const spelled = focus?.spelled ?? neckScale;
  const cells = focus?.cells ?? (position && labelMode === 'finger' ? fingersOf(position) : position?.cells);
  const shown: ShownChord | undefined = chord
    ? {
        chord,
        shape,
        alone: true,
        arpeggio: position ? arpeggioIn(chord, neckScale.opens, position) : 'everywhere',
      }
    : over;
  const enlarged = focus ?? position ?? shape;
  return (
    <Neck
      {...rest}
      strings={tuning.strings}
      fretCount={useSettings((settings) => settings.fretCount)}
      mirrored={useSettings((settings) => settings.leftHanded)}
      markerAt={markScale(spelled, { labelMode, solfegeMode, cells, litNote, ...shown })}
      noteNames={pitchClassNames(spelled)}
      places={onPressBracket ? places : []}
      chosen={position}
      focus={enlarged && widened(enlarged, shown)}
      shape={shown?.alone ? shown.shape : undefined}
      // What is about to sound has to be in view by its first note.
      jumps={usePlayer(({ activity }) => activity !== undefined && activity !== 'metronome')}
      watchSpot={watchSpot}
      onPressFret={playFret}
      onPressBracket={(place) => {
        // The brackets move under the finger.
        guardLastTouch();
        onPressBracket?.(place);
      }}
    />
  );
}
