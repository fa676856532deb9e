import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { SourceLine } from '../../domain/routeConversion/types';
import { joinDetails } from '../../i18n/joinDetails';
import { useQuantityFormatter } from '../../i18n/useQuantityFormatter';
import { radii, SCREEN_MARGIN, spacing } from '../../styles/metrics';
import { getCardSurface } from '../../styles/surfaces';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PressableSurface } from '../common/PressableSurface';
import { useIsMotionReduced } from '../common/ReducedMotionProvider';

/** Two options and the edge of a third fit a 360-point screen. */
const OPTION_WIDTH = 144;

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
  const styles = useThemedStyles(createStyles);
  const isMotionReduced = useIsMotionReduced();
  const listRef = useRef<FlatList<SourceLine>>(null);
  const title = t('gpx.preview.lines', { count: lines.length });

  /** Scrolls the chosen option into second position, so that both neighbors stay reachable. */
  function handleSelect(lineIndex: number): void {
    onSelect(lineIndex);
    listRef.current?.scrollToOffset({
      offset: Math.max(0, lineIndex - 1) * (OPTION_WIDTH + spacing.sm),
      animated: !isMotionReduced,
    });
  }

  return (
    <View role="radiogroup" aria-label={title} style={styles.chooser}>
      <AppText variant="caption" color="mutedText">
        {title}
      </AppText>
      <FlatList
        ref={listRef}
        horizontal
        data={lines}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
        renderItem={({ item: { name, lengthM }, index }) => (
          <LineOption
            name={
              name ?? t('gpx.preview.unnamedLine', { lineNumber: index + 1 })
            }
            lengthM={lengthM}
            isSelected={index === selectedIndex}
            onPress={() => handleSelect(index)}
          />
        )}
      />
    </View>
  );
}

interface LineOptionProps {
  name: string;
  lengthM: number;
  isSelected: boolean;
  onPress: () => void;
}

function LineOption({
  name,
  lengthM,
  isSelected,
  onPress,
}: LineOptionProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const length = useQuantityFormatter().formatDistance(lengthM).text;
  return (
    <PressableSurface
      role="radio"
      aria-label={joinDetails(length, name)}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <View style={styles.lengthRow}>
        <AppText
          variant="bodyStrong"
          color={isSelected ? 'accentText' : 'text'}
          style={styles.length}
        >
          {length}
        </AppText>
        {isSelected && <Icon icon={CircleCheck} color="accentText" size={16} />}
      </View>
      <AppText variant="caption" color="mutedText" numberOfLines={2}>
        {name}
      </AppText>
    </PressableSurface>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    chooser: { gap: 6 },
    list: { marginHorizontal: -SCREEN_MARGIN },
    listContent: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
    option: {
      ...getCardSurface(theme),
      borderRadius: radii.input,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      width: OPTION_WIDTH,
    },
    selectedOption: {
      backgroundColor: theme.colors.accentSurface,
      borderColor: theme.colors.accentText,
    },
    lengthRow: { alignItems: 'center', flexDirection: 'row' },
    length: { flex: 1 },
  });
