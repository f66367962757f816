import { useState } from 'react';
import { View } from 'react-native';

import { Action } from '@/components/ui/Action';
import { FILL, Line } from '@/components/ui/Line';
import { Sheet } from '@/components/ui/Sheet';
import { Words } from '@/components/ui/Words';
import { scaleById } from '@/data/scales';
import { useGo } from '@/hooks/useGo';
import { DRILLS } from '@/lib/practice/drills';
import { scaleTitle } from '@/lib/theory/spelling';
import { applyRoll, nextRoll } from '@/stores/dice';

import { closeOverlay } from './overlay';

export function DiceSheet() {
  const go = useGo();
  const [roll, setRoll] = useState(nextRoll);
  const use = () => {
    closeOverlay();
    applyRoll(roll!);
    go.navigate('Drills');
  };
  return (
    <Sheet title="Dice" onClose={closeOverlay}>
      {roll ? (
        <View testID="roll" aria-live="polite">
          <Words face="title">{scaleTitle(roll.keyName, scaleById(roll.scaleId))}</Words>
          <Words face="heading" ink="mint">
            {DRILLS[roll.drillType].name}
          </Words>
        </View>
      ) : (
        <Words>No drill fits this tuning. Choose another on the Instrument screen.</Words>
      )}
      <Line>
        <Action label="Cancel" tone="quiet" onPress={closeOverlay} />
        <Action
          label="Reroll"
          tone="quiet"
          style={FILL}
          disabled={!roll}
          onPress={() => setRoll(nextRoll())}
        />
        <Action label="Use" style={FILL} disabled={!roll} onPress={use} />
      </Line>
    </Sheet>
  );
}
