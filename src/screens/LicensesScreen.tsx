import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import licenses from '../assets/licenses.json';
import { AppText } from '../components/common/AppText';
import { Divider } from '../components/common/Divider';
import { ListRow } from '../components/common/ListRow';
import { Screen } from '../components/common/Screen';
import { Sheet } from '../components/common/Sheet';
import { SheetBackground } from '../components/common/SheetBackground';
import { TextButton } from '../components/common/TextButton';
import type { PhoneScreenProps } from '../navigation/types';
import { SCREEN_MARGIN } from '../styles/metrics';

export function LicensesScreen({
  navigation,
}: PhoneScreenProps<'Licenses'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [selectedLicense, setSelectedLicense] = useState(licenses[0]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const handleClose = () => setIsSheetOpen(false);

  return (
    <>
      <SheetBackground isCovered={isSheetOpen}>
        <Screen
          title={t('settings.licenses.screenTitle')}
          onBack={() => navigation.goBack()}
        >
          <FlatList
            data={licenses}
            keyExtractor={license => license.name}
            ItemSeparatorComponent={Divider}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom },
            ]}
            renderItem={({ item }) => (
              <ListRow
                title={item.name}
                subtitle={item.licenseName}
                onPress={() => {
                  setSelectedLicense(item);
                  setIsSheetOpen(true);
                }}
              />
            )}
          />
        </Screen>
      </SheetBackground>
      <Sheet
        isOpen={isSheetOpen}
        title={selectedLicense.name}
        actions={<TextButton label={t('common.close')} onPress={handleClose} />}
        onClose={handleClose}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <AppText variant="caption" color="mutedText" selectable>
            {selectedLicense.text}
          </AppText>
        </ScrollView>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN },
});
