import { useId } from 'react';

import type { StampsProps } from './Stamps';

/** As a marker, the text is laid out once and painted at every point. Laying out each copy was half of a redraw. */
export function Stamps({ text, points }: StampsProps) {
  const id = useId();
  const marker = `url(#${id})`;
  return (
    <>
      <marker id={id} markerUnits="userSpaceOnUse" overflow="visible">
        <text>{text}</text>
      </marker>
      {/* The last point is given twice, so that a single point is a line too. */}
      <polyline
        points={[...points, points.at(-1)].join(' ')}
        fill="none"
        markerStart={marker}
        markerMid={marker}
      />
    </>
  );
}
