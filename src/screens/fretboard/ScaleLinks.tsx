import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HStack } from '@/components/ui/HStack';
import { GroupName } from '@/components/ui/Panel';
import { Tappable } from '@/components/ui/Tappable';
import type { RelatedScale } from '@/lib/theory/relatedScales';
import { writtenTitle } from '@/lib/theory/spelling';
import { changeScale } from '@/stores/positionStore';
import { guardLastTouch } from '@/stores/tapGuardStore';
import { themedStyles } from '@/theme/appTheme';
import { CORNER, SPACE } from '@/theme/sizes';

interface Props {
  title: string;
  scales: (RelatedScale & { change?: string })[];
  onPicked?: () => void;
}

/** Other scales, each one tap away. */
export function ScaleLinks({ title, scales, onPicked }: Props) {
  const styles = useStyles();
  if (scales.length === 0) return null;
  return (
    <View style={styles.group}>
      <GroupName>{title}</GroupName>
      <HStack wraps style={styles.links}>
        {scales.map(({ keyName, scale, change }, i) => {
          const name = writtenTitle(keyName, scale) + (change ? ` (${change})` : '');
          const go = () => {
            // Another scale's name comes up under the finger.
            guardLastTouch();
            changeScale({ keyName, scaleId: scale.id });
            onPicked?.();
          };
          return (
            <Tappable key={i} aria-label={name} style={styles.link} onPress={go}>
              <AppText variant="small" color="action" singleLine>
                {name}
              </AppText>
            </Tappable>
          );
        })}
      </HStack>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // As wide as its links, so that short groups share a row.
  group: { flexShrink: 1, gap: SPACE.sm },
  links: { gap: SPACE.xs },
  link: {
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: CORNER.round,
    borderWidth: 1,
    borderColor: colors.line,
  },
}));
