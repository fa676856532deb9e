import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../styles/metrics';
import { useFaceStyles, type Face } from '../hooks/useFace';

const DOT_SIZE = 5;

interface PageIndicatorProps {
  pageIndex: number;
  pageCount: number;
}

export function PageIndicator({
  pageIndex,
  pageCount,
}: PageIndicatorProps): ReactElement {
  const { t } = useTranslation();
  const styles = useFaceStyles(createStyles);
  return (
    <View
      accessible
      aria-label={t('watch.navigate.page', {
        pageNumber: pageIndex + 1,
        pageCount,
      })}
      style={styles.indicator}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index === pageIndex && styles.currentDot]}
        />
      ))}
    </View>
  );
}

const createStyles = ({ colors }: Face) =>
  StyleSheet.create({
    indicator: {
      bottom: 0,
      gap: 4,
      justifyContent: 'center',
      pointerEvents: 'none',
      position: 'absolute',
      right: 5,
      top: 0,
    },
    dot: {
      backgroundColor: colors.plannedLine,
      borderRadius: radii.pill,
      height: DOT_SIZE,
      width: DOT_SIZE,
    },
    currentDot: { backgroundColor: colors.text },
  });
