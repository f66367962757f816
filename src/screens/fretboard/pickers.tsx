/** What each picker holds. */
import { View } from 'react-native';

import { AppIconButton } from '@/components/ui/AppIconButton';
import { Choices } from '@/components/ui/Choices';
import { FILL, HStack } from '@/components/ui/HStack';
import { KEYS } from '@/data/keys';
import { LABEL_MODE_NAMES, LABEL_MODES, type LabelMode } from '@/lib/theory/labels';
import { formatNote } from '@/lib/theory/notes';
import { chooseLabels } from '@/stores/chord';
import { useSettings } from '@/stores/settingsStore';
import { changeScale, shownPosition } from '@/stores/positionStore';

import { ChordPicker } from './ChordPicker';
import { closePicker, openPicker } from './pickerStore';
import { PlayOptions } from './PlayOptions';
import { PositionPicker } from './PositionPicker';
import { ScaleCard } from './ScaleCard';

function KeyPicker() {
  const pick = (keyName: string) => {
    closePicker();
    changeScale({ keyName });
  };
  return (
    <Choices
      label="Key"
      options={KEYS}
      nameOf={formatNote}
      value={useSettings.getState().keyName}
      onChange={pick}
    />
  );
}

function LabelsPicker() {
  const pick = (labelMode: LabelMode) => {
    // Fingers belong to a position, so the whole neck asks for one.
    if (labelMode === 'finger' && !shownPosition()) openPicker('Position');
    else closePicker();
    chooseLabels(labelMode);
  };
  return (
    <Choices
      label="Labels"
      options={LABEL_MODES}
      nameOf={(mode) => LABEL_MODE_NAMES[mode]}
      value={useSettings.getState().labelMode}
      onChange={pick}
    />
  );
}

/** It can fill a small screen, which leaves nothing outside it to tap. */
function NotesPicker() {
  return (
    <HStack style={{ alignItems: 'flex-start' }}>
      <View style={FILL}>
        <ScaleCard onPicked={closePicker} />
      </View>
      <AppIconButton icon="clear" label="Close the notes" onPress={closePicker} />
    </HStack>
  );
}

export const PICKERS = {
  Key: KeyPicker,
  Labels: LabelsPicker,
  Position: PositionPicker,
  Chord: ChordPicker,
  'Play options': PlayOptions,
  Notes: NotesPicker,
};
