import type { IconName } from '@/constants/icons';
import { themedStyles } from '@/theme/appTheme';
import { CORNER } from '@/theme/sizes';

import { AppIcon } from './AppIcon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends TappableProps {
  icon: IconName;
  label: string;
  filled?: boolean;
}

export function AppIconButton({ icon, label, filled, style, ...rest }: Props) {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} {...rest} style={[styles.button, filled && styles.filled, style]}>
      <AppIcon name={icon} />
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER.control },
  filled: { backgroundColor: colors.raised },
}));
