import { themedStyles } from '@/theme/appTheme';
import { CORNER, SPACE } from '@/theme/sizes';

import { Tappable, type TappableProps } from './Tappable';
import { AppText } from './AppText';

interface Props extends TappableProps {
  text: string;
  chosen: boolean;
}

/** One of several choices. */
export function Pill({ text, chosen, style, ...rest }: Props) {
  const styles = useStyles();
  return (
    <Tappable
      role="radio"
      aria-label={text}
      aria-checked={chosen}
      {...rest}
      style={[styles.pill, style, chosen && styles.chosen]}
    >
      <AppText variant="strong" color={chosen ? 'onFill' : 'text'} singleLine>
        {text}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: CORNER.round,
    backgroundColor: colors.raised,
  },
  chosen: { backgroundColor: colors.action },
}));
