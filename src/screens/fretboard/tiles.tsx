/** The tiles that show a choice and open its picker. Each watches only its own value. */
import { StyleSheet } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { ShownChord } from '@/lib/neck/markers';
import { LABEL_MODE_NAMES } from '@/lib/theory/labels';
import { formatNote } from '@/lib/theory/notes';
import { useShownChord } from '@/stores/chord';
import { metronomeSwing } from '@/stores/metronome';
import { usePlayer } from '@/stores/playerStore';
import { useSettings } from '@/stores/settingsStore';
import { useShownPosition } from '@/stores/positionStore';
import { useSetup } from '@/stores/setupStore';
import { themedStyles } from '@/theme/appTheme';
import { CORNER, MIN_TOUCH, SPACE } from '@/theme/sizes';

import { closePicker, openPicker } from './pickerStore';
import { useNoteLabels } from './ScaleNotes';
import { useTuningTitle } from './StatusLine';
import { Tile, type TileProps } from './Tile';

export function KeyTile({ compact }: TileProps) {
  const value = useSettings(({ keyName }) => formatNote(keyName));
  const style = compact ? styles.narrowKey : styles.key;
  return <Tile label="Key" value={value} compact={compact} style={style} onPress={() => openPicker('Key')} />;
}

export function ScaleTile(props: TileProps) {
  const navigation = useAppNavigation();
  const value = useSetup(({ neckScale }) => neckScale.scale.name);
  const open = () => {
    closePicker();
    navigation.navigate('ScalePicker');
  };
  return <Tile {...props} label="Scale" value={value} onPress={open} />;
}

/** The row of notes, where there is no room for the scale's card. It names the tuning too, whose letters are at the nut. */
export function NotesTile(props: TileProps) {
  const [caption, value] = [useTuningTitle().replace(/ \(\S+\)$/, ''), useNoteLabels().join(' ')];
  return (
    <Tile {...props} wraps label="Scale notes" {...{ caption, value }} onPress={() => openPicker('Notes')} />
  );
}

export function LabelsTile(props: TileProps) {
  const value = useSettings(({ labelMode }) => LABEL_MODE_NAMES[labelMode]);
  return <Tile {...props} label="Labels" value={value} onPress={() => openPicker('Labels')} />;
}

export function PositionTile(props: TileProps) {
  const position = useShownPosition();
  const [value, octave] = [position?.name ?? 'All', position?.upper && position.fretMin >= 12 ? ' +12' : ''];
  return (
    <Tile
      {...props}
      label="Position"
      caption={`Position${octave}`}
      value={value}
      spoken={value + octave}
      onPress={() => openPicker('Position')}
    />
  );
}

/** `tight` leaves it the tempo and Repeat, beside a running metronome on a small screen. */
export function PlayOptionsTile({ tight, ...props }: TileProps & { tight?: boolean }) {
  const countIn = usePlayer(({ cue }) => cue?.kind === 'run' && cue.countIn);
  const bpm = useSettings(({ playBpm }) => playBpm);
  const repeat = useSettings(({ playRepeat }) => playRepeat);
  const click = useSettings(({ playClick }) => playClick);
  const swing = useSettings(metronomeSwing) !== undefined;
  const word = swing ? ' swing' : repeat || click ? '' : ' BPM';
  return (
    <Tile
      {...props}
      label="Play options"
      caption={tight ? 'Options' : undefined}
      value={countIn ? `… ${countIn}` : `${bpm}${tight ? '' : word}`}
      spoken={[`${bpm} BPM`, swing && 'swing', repeat && 'repeat', click && 'click']
        .filter(Boolean)
        .join(', ')}
      marks={
        <>
          {repeat && <AppIcon name="repeat" color="mint" size={16} />}
          {click && !tight && <AppIcon name="metronome" color="mint" size={16} />}
        </>
      }
      onPress={() => openPicker('Play options')}
    />
  );
}

const chordName = (shown?: ShownChord) =>
  shown && (shown.arpeggio ? (shown.chord.symbol ?? shown.chord.name) : (shown.shape?.name ?? 'No shape'));

/** Outlined like the notes that it names. */
export function ChordTile({ style }: TileProps) {
  const own = useStyles();
  const name = useShownChord(chordName);
  const hasShape = useShownChord((shown) => !!shown?.shape);
  const isFingered = useSettings(({ labelMode }) => hasShape && labelMode === 'finger');
  const text = useSettings(({ showChord }) => (showChord ? (name ?? '–') : 'Off'));
  return (
    <Tappable
      aria-label={`Chord: ${text}`}
      style={[own.small, !!name && own.outlined, style]}
      onPress={() => openPicker('Chord')}
    >
      <AppText variant="tiny" color="muted" singleLine>
        {isFingered ? 'Fingers of' : 'Chord'}
      </AppText>
      <AppText
        variant={text.length > 5 ? 'tiny' : 'strong'}
        singleLine
        numberOfLines={2}
        style={styles.centred}
      >
        {text}
      </AppText>
    </Tappable>
  );
}

/** The way to the scale's card, where there is no room even for its notes. */
export function NotesButton() {
  return (
    <Tappable aria-label="Scale notes" style={useStyles().small} onPress={() => openPicker('Notes')}>
      <AppIcon name="about" color="muted" />
      <AppText variant="tiny" color="muted" singleLine>
        Notes
      </AppText>
    </Tappable>
  );
}

// A fixed width, so that a change of key moves nothing beside it.
const styles = StyleSheet.create({
  key: { width: MIN_TOUCH + SPACE.lg },
  narrowKey: { width: MIN_TOUCH },
  centred: { textAlign: 'center' },
});

const useStyles = themedStyles((colors) => ({
  small: {
    minWidth: MIN_TOUCH + SPACE.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.control,
    borderWidth: 2,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  outlined: { borderColor: colors.text },
}));
