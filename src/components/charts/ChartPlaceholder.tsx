import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { Spinner } from '../common/Spinner';
import { CHART_HEIGHT } from './chartLayout';

/** Has the size of a chart, so that nothing moves when the chart replaces it. */
export function ChartPlaceholder(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Spinner
      label={t('sessions.chart.loading')}
      color="mutedText"
      style={[styles.placeholder, { backgroundColor: colors.inputBackground }]}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { borderRadius: radii.input, height: CHART_HEIGHT },
});
