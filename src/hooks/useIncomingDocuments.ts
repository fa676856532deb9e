import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import type { PhoneNavigation } from '../navigation/types';

/** Opens the import screen, above any unsaved work, for each file that another app hands over. */
export function useIncomingDocuments(): void {
  const { documentSource } = useRuntime();
  const navigation = useNavigation<PhoneNavigation>();

  useEffect(
    () =>
      documentSource.onDocumentOpen(document =>
        navigation.push('RouteImport', { document }),
      ),
    [documentSource, navigation],
  );
}
