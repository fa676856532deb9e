import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { SourceLine } from '../../domain/routeConversion/types';
import { joinDetails } from '../../i18n/joinDetails';
import { useQuantityFormatter } from '../../i18n/useQuantityFormatter';
import { SCREEN_MARGIN, spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';

interface LineChooserProps {
  lines: SourceLine[];
  selectedIndex: number;
  onSelect: (lineIndex: number) => void;
}

export function LineChooser({
  lines,
  selectedIndex,
  onSelect,
}: LineChooserProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useQuantityFormatter();
  const title = t('gpx.preview.lines', { count: lines.length });
  return (
    <View role="radiogroup" aria-label={title}>
      <AppText variant="caption" color="mutedText">
        {title}
      </AppText>
      <FlatList
        horizontal
        data={lines}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
        renderItem={({ item: line, index }) => (
          <View style={styles.option}>
            <Chip
              role="radio"
              label={joinDetails(
                formatDistance(line.lengthM).text,
                line.name ??
                  t('gpx.preview.unnamedLine', { lineNumber: index + 1 }),
              )}
              icon={index === selectedIndex ? Check : undefined}
              isSelected={index === selectedIndex}
              onPress={() => onSelect(index)}
            />
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SCREEN_MARGIN },
  listContent: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
  option: { maxWidth: 240 },
});
