import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The narrowest window in which things sit side by side. */
const WIDE = 560;

/** The space inside the safe area. Layouts are worked out from it, so that the neck is drawn once, at its size. */
export function useSafeSize() {
  const window = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const [width, height] = [window.width - left - right, window.height - top - bottom];
  return { width, height, wide: width >= WIDE && width > height };
}
