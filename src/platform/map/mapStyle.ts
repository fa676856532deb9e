import type { MapStyleElement } from 'react-native-maps';
import type { Theme } from '../../styles/theme';

const HIDDEN = [{ visibility: 'off' }];

export function createMapStyle({ colors }: Theme): MapStyleElement[] {
  return [
    createColorRule('all', 'geometry', colors.mapLand),
    createColorRule('all', 'labels.text.fill', colors.mutedText),
    createColorRule('all', 'labels.text.stroke', colors.mapLand),
    createColorRule('administrative', 'geometry.stroke', colors.plannedLine),
    createColorRule('poi.park', 'geometry', colors.mapPark),
    createColorRule('water', 'geometry', colors.mapWater),
    createColorRule('road', 'geometry.fill', colors.mapRoad),
    createColorRule('road', 'geometry.stroke', colors.border),
    { featureType: 'administrative.land_parcel', stylers: HIDDEN },
    { featureType: 'poi.business', stylers: HIDDEN },
    { featureType: 'transit', stylers: HIDDEN },
  ];
}

function createColorRule(
  featureType: string,
  elementType: string,
  color: string,
): MapStyleElement {
  return { featureType, elementType, stylers: [{ color }] };
}
