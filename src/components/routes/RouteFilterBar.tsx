import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { RouteListFilter } from '../../domain/routes/routeSummary';
import { SCREEN_MARGIN, spacing } from '../../styles/metrics';
import { Chip } from '../common/Chip';
import { SearchField } from '../common/SearchField';

interface RouteFilterBarProps {
  filter: RouteListFilter;
  tags: string[];
  onChange: (changes: Partial<RouteListFilter>) => void;
}

export function RouteFilterBar({
  filter,
  tags,
  onChange,
}: RouteFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const { sortOrder } = filter;
  return (
    <View style={styles.bar}>
      <SearchField
        label={t('routes.list.search')}
        value={filter.searchText}
        onChangeText={searchText => onChange({ searchText })}
        style={styles.searchField}
      />
      <FlatList
        horizontal
        data={tags.length > 0 ? [null, ...tags] : []}
        keyExtractor={tag => tag ?? ''}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
        ListHeaderComponent={
          <Chip
            icon={ArrowDownUp}
            label={t(`routes.list.sortOrder.${sortOrder}`)}
            accessibilityLabel={t(`routes.list.sortAction.${sortOrder}`)}
            onPress={() =>
              onChange({ sortOrder: sortOrder === 'date' ? 'name' : 'date' })
            }
          />
        }
        renderItem={({ item: tag }) => (
          <Chip
            role="radio"
            label={tag ?? t('routes.list.allTags')}
            isSelected={tag === filter.tag}
            onPress={() => onChange({ tag })}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm, paddingBottom: spacing.sm },
  searchField: { marginHorizontal: SCREEN_MARGIN },
  chips: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
});
