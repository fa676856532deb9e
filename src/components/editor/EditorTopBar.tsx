import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Place } from '../../services/PlaceSearch';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, spacing } from '../../styles/metrics';
import { getShadow } from '../../styles/surfaces';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { SearchField } from '../common/SearchField';
import { useBackPress } from '../common/useBackPress';
import { PlaceResults } from './PlaceResults';

interface EditorTopBarProps {
  isSearching: boolean;
  isSaving: boolean;
  onSearchOpen: () => void;
  onSearchClose: () => void;
  onPlaceShow: (place: Place) => void;
  onPlaceAdd: (place: Place) => void;
  onClose: () => void;
  onSave: () => void;
  /** Shown under the bar, except while searching. */
  children: ReactNode;
}

export function EditorTopBar({
  isSearching,
  isSaving,
  onSearchOpen,
  onSearchClose,
  onPlaceShow,
  onPlaceAdd,
  onClose,
  onSave,
  children,
}: EditorTopBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const [searchText, setSearchText] = useState('');
  if (!isSearching && searchText !== '') {
    setSearchText('');
  }
  useBackPress(isSearching, onSearchClose);

  return (
    <View style={styles.container}>
      <View style={styles.bar}>
        <IconButton
          isFloating
          icon={isSearching ? ChevronLeft : X}
          label={t(isSearching ? 'editor.search.close' : 'editor.close')}
          onPress={isSearching ? onSearchClose : onClose}
        />
        <SearchField
          isFloating
          label={t('editor.search.label')}
          value={searchText}
          onChangeText={setSearchText}
          onFocus={onSearchOpen}
          style={styles.searchField}
        />
        {!isSearching && (
          <Button
            label={t('common.save')}
            isBusy={isSaving}
            onPress={onSave}
            style={styles.saveButton}
          />
        )}
      </View>
      {isSearching ? (
        <PlaceResults
          searchText={searchText}
          onShow={onPlaceShow}
          onAdd={onPlaceAdd}
        />
      ) : (
        children
      )}
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    container: {
      flexShrink: 1,
      gap: spacing.md,
      paddingHorizontal: SCREEN_MARGIN,
      paddingVertical: spacing.md,
      pointerEvents: 'box-none',
    },
    bar: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
    searchField: { flex: 1, height: MIN_TOUCH_SIZE },
    saveButton: { ...getShadow(theme), minHeight: MIN_TOUCH_SIZE },
  });
