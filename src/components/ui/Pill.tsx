import { inkedStyles } from '@/theme/look';
import { CORNER, GAP } from '@/theme/measures';

import { Touch, type TouchProps } from './Touch';
import { Words } from './Words';

interface Props extends TouchProps {
  text: string;
  chosen: boolean;
}

/** One of several choices. */
export function Pill({ text, chosen, style, ...rest }: Props) {
  const styles = useStyles();
  return (
    <Touch
      role="radio"
      aria-label={text}
      aria-checked={chosen}
      {...rest}
      style={[styles.pill, style, chosen && styles.chosen]}
    >
      <Words face="strong" ink={chosen ? 'onFill' : 'ink'} snug>
        {text}
      </Words>
    </Touch>
  );
}

const useStyles = inkedStyles((inks) => ({
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: GAP.snug,
    borderRadius: CORNER.round,
    backgroundColor: inks.raised,
  },
  chosen: { backgroundColor: inks.action },
}));
