import type { UseQueryResult } from '@tanstack/react-query';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../common/QueryFallback';

interface RouteQueryFallbackProps {
  query: Pick<UseQueryResult, 'status' | 'refetch'>;
  onBack: () => void;
}

export function RouteQueryFallback(
  props: RouteQueryFallbackProps,
): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryFallback
      {...props}
      missing={{
        icon: RouteOff,
        title: t('routes.detail.missing.title'),
        message: t('routes.detail.missing.message'),
      }}
    />
  );
}
