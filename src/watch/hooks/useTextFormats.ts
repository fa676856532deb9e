import { useTranslation } from 'react-i18next';
import { useQuantityFormatter } from '../../i18n/useQuantityFormatter';
import type { TextFormats } from '../presentation/bannerContent';

export function useTextFormats(): TextFormats {
  return { t: useTranslation().t, formatter: useQuantityFormatter() };
}
