import {
  createContext,
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ConfirmDialog, type Confirmation } from './ConfirmDialog';
import { useRequiredContext } from './useRequiredContext';

type RequestConfirmation = (confirmation: Confirmation) => void;

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export function ConfirmationProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  // The confirmation outlives `isOpen`, so the dialog keeps its text while it fades out.
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  const requestConfirmation = useCallback<RequestConfirmation>(
    nextConfirmation => {
      Keyboard.dismiss();
      setConfirmation(nextConfirmation);
      setIsOpen(true);
    },
    [],
  );

  return (
    <ConfirmationContext value={requestConfirmation}>
      <View aria-hidden={isOpen} collapsable={false} style={styles.content}>
        {children}
      </View>
      {confirmation && (
        <ConfirmDialog
          {...confirmation}
          isOpen={isOpen}
          onClose={() => setIsOpen(false)}
        />
      )}
    </ConfirmationContext>
  );
}

export function useRequestConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmationContext, 'ConfirmationProvider');
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
