import type { WatchSpot } from '@/components/neck/Highlight';
import { Neck } from '@/components/neck/Neck';
import { useShownPosition } from '@/hooks/useShownPosition';
import { markScale, type Focus, type MarkerOptions } from '@/lib/neck/markers';
import { fingersOf } from '@/lib/positions/fingers';
import type { Position, Spot } from '@/lib/positions/position';
import { litSpot } from '@/lib/rhythm/score';
import { pitchClassNames } from '@/lib/theory/spelling';
import { tapNote, usePlayer } from '@/stores/playerStore';
import { useSettings } from '@/stores/settingsStore';
import { choosePosition, showWholeNeck, useSetup } from '@/stores/setupStore';

interface Props extends Pick<MarkerOptions, 'chord' | 'grip' | 'litNote'> {
  width: number;
  height: number;
  /** Shown in place of the chosen position, and without brackets. */
  focus?: Focus;
}

const playFret = ({ midi }: Spot) => tapNote(midi);

const watchSpot: WatchSpot = (listener) => {
  listener(litSpot(usePlayer.getState().cue));
  return usePlayer.subscribe(({ cue }, before) => {
    if (litSpot(cue) !== litSpot(before.cue)) listener(litSpot(cue));
  });
};

/** The neck with the current scale and tuning on it. */
export function ScaleNeck({ width, height, focus, chord, grip, litNote }: Props) {
  const { tuning, neckScale, places, position: chosen } = useSetup();
  const position = useShownPosition();
  const labelMode = useSettings((settings) => settings.labelMode);
  const solfegeMode = useSettings((settings) => settings.solfegeMode);
  const spelled = focus?.spelled ?? neckScale;
  const cells = focus?.cells ?? (position && labelMode === 'finger' ? fingersOf(position) : position?.cells);
  // Tapping the chosen bracket again goes back to the whole neck.
  const toggle = (place: Position) =>
    place === chosen && place === position ? showWholeNeck() : choosePosition(place);
  return (
    <Neck
      width={width}
      height={height}
      strings={tuning.strings}
      fretCount={useSettings((settings) => settings.fretCount)}
      mirrored={useSettings((settings) => settings.leftHanded)}
      markerAt={markScale(spelled, { labelMode, solfegeMode, cells, chord, grip, litNote })}
      noteNames={pitchClassNames(spelled)}
      places={focus ? [] : places}
      focus={focus ?? position ?? grip}
      grip={chord && grip}
      watchSpot={watchSpot}
      onPressFret={playFret}
      onPressBracket={toggle}
    />
  );
}
