import CircleDot from 'lucide-react-native/icons/circle-dot';
import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ROUTE_POINT_KINDS,
  type RoutePointKind,
} from '../../domain/routes/types';
import { SegmentedControl } from '../common/SegmentedControl';

const ICONS_BY_KIND = {
  checkpoint: Flag,
  waypoint: CircleDot,
  marker: FaceSlightlySmiling,
};

interface PointKindControlProps {
  /** The accessible name. */
  label: string;
  value: RoutePointKind;
  onChange: (kind: RoutePointKind) => void;
}

export function PointKindControl(props: PointKindControlProps): ReactElement {
  const { t } = useTranslation();
  const options = ROUTE_POINT_KINDS.map(kind => ({
    value: kind,
    label: t(`editor.kinds.${kind}`),
    icon: ICONS_BY_KIND[kind],
  }));
  return <SegmentedControl {...props} options={options} />;
}
