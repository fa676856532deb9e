import {
  parseElevationM,
  parseHeartRate,
  parsePosition,
  parseSingleLineText,
} from './gpxValues';
import type { GpxDocument, GpxPoint, XmlAttributes } from './types';

/** Collects a `GpxDocument` from XML elements, by local name and in any order. */
export class GpxDocumentBuilder {
  readonly document: GpxDocument = {
    name: null,
    waypoints: [],
    routes: [],
    trackSegments: [],
    routeExtension: null,
  };

  /** The open elements outside `extensions`, root first. */
  private readonly openNames: string[] = [];
  /** The open `extensions` element, followed by its open descendants. */
  private readonly openExtensionNames: string[] = [];
  private point: GpxPoint | null = null;
  /** The name and the segments of the open `trk` or `rte`. */
  private lineName: string | null = null;
  private lineSegments: GpxPoint[][] = [[]];

  openElement(localName: string, attributes: XmlAttributes): void {
    if (this.openExtensionNames.length > 0 || localName === 'extensions') {
      this.openExtensionElement(localName, attributes);
      return;
    }
    this.openNames.push(localName);
    if (localName === 'trkpt' || localName === 'rtept') {
      this.openPoint(
        attributes,
        this.lineSegments[this.lineSegments.length - 1],
      );
    } else if (localName === 'wpt') {
      this.openPoint(attributes, this.document.waypoints);
    }
  }

  /** `text` is the content of the element, when it has no child elements. */
  closeElement(text: string): void {
    if (this.openExtensionNames.length > 0) {
      this.closeExtensionElement(text);
    } else if (this.point !== null) {
      this.closePointElement(this.point, text);
    } else {
      this.closeStructureElement(text);
    }
  }

  private openPoint(attributes: XmlAttributes, siblings: GpxPoint[]): void {
    const position = parsePosition(attributes);
    if (position === null) {
      return;
    }
    this.point = {
      lat: position.lat,
      lng: position.lng,
      elevationM: null,
      time: null,
      hr: null,
      name: null,
      sym: null,
      type: null,
    };
    siblings.push(this.point);
  }

  private closePointElement(point: GpxPoint, text: string): void {
    const localName = this.openNames.pop();
    switch (localName) {
      case 'ele':
        point.elevationM = parseElevationM(text);
        break;
      case 'time':
        point.time = text.trim() || null;
        break;
      case 'trkpt':
      case 'rtept':
      case 'wpt':
        this.point = null;
        break;
      case 'name':
      case 'sym':
      case 'type':
        // The `type` of a `link` is a MIME type.
        if (this.openNames.at(-1) !== 'link') {
          point[localName] = parseSingleLineText(text);
        }
    }
  }

  private closeStructureElement(text: string): void {
    switch (this.openNames.pop()) {
      case 'name':
        this.assignName(parseSingleLineText(text));
        break;
      case 'trkseg':
        this.lineSegments.push([]);
        break;
      case 'trk':
        this.closeLine('trackSegments');
        break;
      case 'rte':
        this.closeLine('routes');
    }
  }

  private assignName(name: string | null): void {
    const parentName = this.openNames.at(-1);
    if (parentName === 'trk' || parentName === 'rte') {
      this.lineName = name;
    } else if (parentName === 'metadata' || parentName === 'gpx') {
      this.document.name = name;
    }
  }

  private closeLine(listName: 'trackSegments' | 'routes'): void {
    for (const points of this.lineSegments) {
      if (points.length > 0) {
        this.document[listName].push({ name: this.lineName, points });
      }
    }
    this.lineName = null;
    this.lineSegments = [[]];
  }

  private openExtensionElement(
    localName: string,
    attributes: XmlAttributes,
  ): void {
    this.openExtensionNames.push(localName);
    if (localName === 'plannedRoute') {
      this.document.routeExtension = { attributes, tags: [], points: [] };
    } else if (localName === 'routeTag') {
      this.document.routeExtension?.tags.push(attributes);
    } else if (localName === 'routePoint') {
      this.document.routeExtension?.points.push(attributes);
    }
  }

  private closeExtensionElement(text: string): void {
    const localName = this.openExtensionNames.pop();
    if (this.point && (localName === 'hr' || localName === 'heartrate')) {
      this.point.hr = parseHeartRate(text);
    }
  }
}
