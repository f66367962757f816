import type { WatchSpot } from '@/components/neck/Highlight';
import { Neck } from '@/components/neck/Neck';
import { markScale, type Focus, type MarkerOptions } from '@/lib/neck/markers';
import { fingersOf } from '@/lib/positions/fingers';
import type { Position, Spot } from '@/lib/positions/position';
import { litSpot, playingPosition } from '@/lib/rhythm/score';
import { pitchClassNames } from '@/lib/theory/spelling';
import { tapNote, usePlayer } from '@/stores/playerStore';
import { useSettings } from '@/stores/settingsStore';
import { useSetup } from '@/stores/setupStore';
import { guardLastTouch } from '@/stores/tapGuardStore';

interface Props extends Pick<MarkerOptions, 'chord' | 'shape' | 'litNote'> {
  width: number;
  height: number;
  /** Undefined for the whole neck. */
  position?: Position;
  /** Shown in place of a position. */
  focus?: Focus;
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

/** The neck with the current scale, the current tuning and the playing note on it. */
export function ScaleNeck({ width, height, position, focus, chord, shape, litNote, onPressBracket }: Props) {
  const { tuning, neckScale, places } = useSetup();
  const labelMode = useSettings((settings) => settings.labelMode);
  const solfegeMode = useSettings((settings) => settings.solfegeMode);
  const spelled = focus?.spelled ?? neckScale;
  const cells = focus?.cells ?? (position && labelMode === 'finger' ? fingersOf(position) : position?.cells);
  return (
    <Neck
      width={width}
      height={height}
      strings={tuning.strings}
      fretCount={useSettings((settings) => settings.fretCount)}
      mirrored={useSettings((settings) => settings.leftHanded)}
      markerAt={markScale(spelled, { labelMode, solfegeMode, cells, chord, shape, litNote })}
      noteNames={pitchClassNames(spelled)}
      places={onPressBracket ? places : []}
      focus={focus ?? position ?? shape}
      shape={chord && shape}
      // A position that is about to sound has to be in view by its first note.
      jumps={usePlayer(({ cue }) => playingPosition(cue) !== undefined)}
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
