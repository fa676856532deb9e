import type { LatLng } from '../geometry/types';

export type XmlAttributes = Partial<Record<string, string>>;

/** A `wpt`, `rtept` or `trkpt`. A child that is absent or unusable is null. */
export interface GpxPoint extends LatLng {
  elevationM: number | null;
  /** The text of the `time` element, unparsed. */
  time: string | null;
  hr: number | null;
  name: string | null;
  sym: string | null;
  type: string | null;
}

/** A `trkseg` with the name of its `trk`, or a `rte`. */
interface GpxSegment {
  name: string | null;
  points: GpxPoint[];
}

/** The attributes of Waylark's `plannedRoute` extension and of its children, not validated. */
interface RouteExtensionElement {
  attributes: XmlAttributes;
  tags: XmlAttributes[];
  points: XmlAttributes[];
}

export interface GpxDocument {
  name: string | null;
  waypoints: GpxPoint[];
  routes: GpxSegment[];
  trackSegments: GpxSegment[];
  routeExtension: RouteExtensionElement | null;
}
