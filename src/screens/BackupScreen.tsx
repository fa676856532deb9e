import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportCard } from '../components/backup/ExportCard';
import { RestoreCard } from '../components/backup/RestoreCard';
import { Screen } from '../components/common/Screen';
import { ScreenScrollView } from '../components/common/ScreenScrollView';
import type { PhoneScreenProps } from '../navigation/types';

export function BackupScreen({
  navigation,
}: PhoneScreenProps<'Backup'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('backup.title')} onBack={() => navigation.goBack()}>
      <ScreenScrollView>
        <ExportCard />
        <RestoreCard />
      </ScreenScrollView>
    </Screen>
  );
}
