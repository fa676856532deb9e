import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDismissConfirmation } from '../../components/common/ConfirmationProvider';
import { useRuntime } from '../../context/RuntimeContext';
import type { PhoneNavigation } from '../../navigation/types';

/** Opens the import screen, above any unsaved work, for each file that another app hands over. */
export function useIncomingDocuments(): void {
  const { documentSource } = useRuntime();
  const navigation = useNavigation<PhoneNavigation>();
  const dismissConfirmation = useDismissConfirmation();

  useEffect(
    () =>
      documentSource.onDocumentOpen(document => {
        dismissConfirmation();
        navigation.push('RouteImport', { document });
      }),
    [dismissConfirmation, documentSource, navigation],
  );
}
