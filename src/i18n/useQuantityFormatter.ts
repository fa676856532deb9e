import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { DEFAULT_SETTINGS } from '../domain/settings/types';
import {
  createQuantityFormatter,
  type QuantityFormatter,
} from './quantityFormatter';

export const UnitContext = createContext(DEFAULT_SETTINGS.unit);

export function useQuantityFormatter(): QuantityFormatter {
  const { t } = useTranslation();
  const unit = useContext(UnitContext);
  return useMemo(() => createQuantityFormatter(t, unit), [t, unit]);
}
