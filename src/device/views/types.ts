import type { ComponentType } from 'react';

import type { Point } from '../../core/auto/coordinates';

/** A centre, and how many degrees of latitude to show. */
export type MapFocus = Point & { span: number };

export type OfficeMapProps = {
  pin: Point | null;
  radiusM: number;
  /** The map moves whenever this changes. */
  focus: MapFocus | null;
  color: string;
  onLongPress: (point: Point) => void;
};

/** The views that only a phone can draw. They are handed in beside the services. */
export type NativeViews = {
  /** Null in a build that can't show a map. */
  OfficeMap: ComponentType<OfficeMapProps> | null;
};
