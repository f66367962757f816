import { useState } from 'react';
import { View } from 'react-native';

import { AppButton } from '@/components/ui/AppButton';
import { FILL, HStack } from '@/components/ui/HStack';
import { Sheet } from '@/components/ui/Sheet';
import { AppText } from '@/components/ui/AppText';
import { scaleById } from '@/data/scales';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { DRILLS } from '@/lib/practice/drills';
import { scaleTitle } from '@/lib/theory/spelling';
import { applyRoll, nextRoll } from '@/stores/dice';

export function DiceSheet({ onClose }: { onClose: () => void }) {
  const navigation = useAppNavigation();
  const [roll, setRoll] = useState(nextRoll);
  const use = () => {
    onClose();
    applyRoll(roll!);
    navigation.navigate('Drills');
  };
  return (
    <Sheet title="Dice" onClose={onClose}>
      {roll ? (
        <View testID="roll" aria-live="polite">
          <AppText variant="title">{scaleTitle(roll.keyName, scaleById(roll.scaleId))}</AppText>
          <AppText variant="heading" color="mint">
            {DRILLS[roll.drillType].name}
          </AppText>
        </View>
      ) : (
        <AppText>No drill fits this tuning. Choose another on the Instrument screen.</AppText>
      )}
      <HStack>
        <AppButton label="Cancel" tone="quiet" onPress={onClose} />
        <AppButton
          quick
          label="Reroll"
          tone="quiet"
          style={FILL}
          disabled={!roll}
          onPress={() => setRoll(nextRoll())}
        />
        <AppButton label="Use" style={FILL} disabled={!roll} onPress={use} />
      </HStack>
    </Sheet>
  );
}
