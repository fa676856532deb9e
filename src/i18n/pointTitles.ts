import type { TFunction } from 'i18next';
import type { PointRole } from '../domain/routes/pointRoles';

/** The user's label, else the role: "Start", "Checkpoint 2". */
export function getPointTitle(
  t: TFunction,
  label: string | null,
  role: PointRole,
): string {
  if (label) {
    return label;
  }
  return role.type === 'checkpoint'
    ? t('common.pointRoles.checkpoint', {
        checkpointNumber: role.checkpointNumber,
      })
    : t(`common.pointRoles.${role.type}`);
}
