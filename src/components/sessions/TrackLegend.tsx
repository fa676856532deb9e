import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../styles/metrics';
import { getFloatingSurface } from '../../styles/surfaces';
import { useTheme, type Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { AppText } from '../common/AppText';

export function TrackLegend({ hasTrack }: { hasTrack: boolean }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <View aria-hidden style={styles.legend}>
      <LegendItem
        label={t('sessions.detail.planned')}
        color={colors.plannedLine}
      />
      {hasTrack && (
        <LegendItem
          label={t('sessions.detail.recorded')}
          color={colors.routeLine}
        />
      )}
    </View>
  );
}

function LegendItem({
  label,
  color,
}: {
  label: string;
  color: string;
}): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.item}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <AppText variant="badge" color="mutedText">
        {label}
      </AppText>
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    legend: {
      ...getFloatingSurface(theme),
      borderRadius: radii.pill,
      flexDirection: 'row',
      gap: spacing.md,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
    },
    item: { alignItems: 'center', flexDirection: 'row', gap: 5 },
    swatch: { borderRadius: radii.pill, height: 5, width: 14 },
  });
