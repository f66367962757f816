import { useRef } from 'react';

import { Glyph } from '@/components/ui/Glyph';
import { Touch } from '@/components/ui/Touch';
import { Words } from '@/components/ui/Words';
import { tapTempo } from '@/stores/metronome';
import { inkedStyles } from '@/theme/look';
import { CORNER, GAP } from '@/theme/measures';

/** react-native-web holds a press back by 50 ms unless told otherwise. */
const AT_ONCE = { delayPressIn: 0 };

/** The beat is when the finger lands. A screen reader's press has no landing, so it counts as it comes. */
export function TapButton() {
  const landed = useRef(false);
  const onPressIn = () => {
    landed.current = true;
    tapTempo();
  };
  const onPress = () => {
    if (!landed.current) tapTempo();
    landed.current = false;
  };
  return (
    <Touch
      aria-label="Tap tempo"
      style={useStyles().pad}
      {...AT_ONCE}
      onPressIn={onPressIn}
      onPress={onPress}
    >
      <Glyph name="tap" size={20} />
      <Words face="strong" snug>
        Tap tempo
      </Words>
    </Touch>
  );
}

const useStyles = inkedStyles((inks) => ({
  pad: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.tight,
    borderRadius: CORNER.control,
    backgroundColor: inks.raised,
  },
}));
