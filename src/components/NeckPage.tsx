import { clamp } from 'es-toolkit/math/clamp';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScaleNeck } from '@/components/ScaleNeck';
import { FILL } from '@/components/ui/HStack';
import { Scroller } from '@/components/ui/Scroller';
import { useSafeSize } from '@/hooks/useSafeSize';
import { scaleTitle } from '@/lib/theory/spelling';
import { useSetup } from '@/stores/setupStore';
import { SPACE, TOOLBAR_HEIGHT } from '@/theme/sizes';

import { Page, PAGE_HEAD } from './Page';

interface Props extends Omit<ComponentProps<typeof Page>, 'subtitle'> {
  neck: Omit<ComponentProps<typeof ScaleNeck>, 'width' | 'height'>;
  /** One row of controls that stays under the neck. */
  bar?: ReactNode;
  /** The least width that the list needs beside the neck. */
  listWidth: number;
  /** When it changes, the list starts again at its top. */
  listKey?: string;
}

/** The list's share of the width when it is beside the neck, and the most that it takes. */
const LIST_SHARE = 0.36;
const WIDEST_LIST = 312;
/** The share of the height that the neck and its bar take when the list is under them. */
const NECK_SHARE = 0.48;

/** A page with the neck always in view, and a scrolling list beside or under it. */
export function NeckPage({ neck, bar, listWidth, listKey, children, ...page }: Props) {
  const { width, height, wide } = useSafeSize();
  const subtitle = useSetup(({ neckScale }) => scaleTitle(neckScale.tonic, neckScale.scale));
  const neckWidth = wide ? width - Math.round(clamp(LIST_SHARE * width, listWidth, WIDEST_LIST)) : width;
  const neckHeight =
    (wide ? height - PAGE_HEAD - SPACE.sm : NECK_SHARE * height) - (bar ? TOOLBAR_HEIGHT + SPACE.xs : 0);
  return (
    <Page {...page} subtitle={subtitle}>
      <View style={[FILL, wide && styles.sideBySide]}>
        <View style={[styles.neck, { width: neckWidth }]}>
          <ScaleNeck {...neck} width={neckWidth} height={neckHeight} />
          {bar}
        </View>
        <Scroller key={listKey}>{children}</Scroller>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row-reverse' },
  neck: { justifyContent: 'center', gap: SPACE.xs, paddingVertical: SPACE.xs },
});
