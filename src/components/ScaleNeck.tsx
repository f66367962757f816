import type { WatchSpot } from '@/components/neck/Highlight';
import { Neck } from '@/components/neck/Neck';
import { markScale, type Focus } from '@/lib/neck/markers';
import type { Position, Spot } from '@/lib/positions/position';
import { litSpot, playingPosition } from '@/lib/rhythm/score';
import type { Chord } from '@/lib/theory/chords';
import { pitchClassNames } from '@/lib/theory/spelling';
import { tapNote, usePlayer } from '@/stores/playerStore';
import { useSettings } from '@/stores/settingsStore';
import { choosePosition, showWholeNeck, useSetup } from '@/stores/setupStore';

interface Props {
  width: number;
  height: number;
  /** Shown in place of the chosen position, and without brackets. */
  focus?: Focus;
  chord?: Chord;
}

const playFret = ({ midi }: Spot) => tapNote(midi);

/** Tapping the chosen bracket again goes back to the whole neck. */
const togglePosition = (position: Position) =>
  useSetup.getState().position === position ? showWholeNeck() : choosePosition(position);

const watchSpot: WatchSpot = (listener) => {
  listener(litSpot(usePlayer.getState().cue));
  return usePlayer.subscribe(({ cue }, before) => {
    if (litSpot(cue) !== litSpot(before.cue)) listener(litSpot(cue));
  });
};

/** The neck with the current scale and tuning on it. */
export function ScaleNeck({ width, height, focus: fixed, chord }: Props) {
  const { tuning, neckScale, positions, position } = useSetup();
  const playing = usePlayer(({ cue }) => playingPosition(cue));
  const labelMode = useSettings((settings) => settings.labelMode);
  const solfegeMode = useSettings((settings) => settings.solfegeMode);
  const focus = fixed ?? playing ?? position;
  const spelled = fixed?.spelled ?? neckScale;
  return (
    <Neck
      width={width}
      height={height}
      strings={tuning.strings}
      fretCount={useSettings((settings) => settings.fretCount)}
      mirrored={useSettings((settings) => settings.leftHanded)}
      markerAt={markScale(spelled, { labelMode, solfegeMode, focus, chord })}
      noteNames={pitchClassNames(spelled)}
      positions={fixed ? [] : positions}
      focus={focus}
      watchSpot={watchSpot}
      onPressFret={playFret}
      onPressBracket={togglePosition}
    />
  );
}
