import darkChevron from '../../assets/map/chevron-dark.png';
import lightChevron from '../../assets/map/chevron-light.png';
import darkWaypoint from '../../assets/map/waypoint-dark.png';
import lightWaypoint from '../../assets/map/waypoint-light.png';
import { useTheme } from '../../styles/theme';

// The images repeat the palette's `routeLine`, `routeCasing` and `surface` colors.
const lightImages = { chevron: lightChevron, waypoint: lightWaypoint };
const darkImages = { chevron: darkChevron, waypoint: darkWaypoint };

export function useMarkerImages(): typeof lightImages {
  return useTheme().isDark ? darkImages : lightImages;
}
