import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/metrics';
import { Spinner } from './Spinner';

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  return (
    <Spinner
      label={t('common.loading')}
      size="large"
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: spacing.xl },
});
