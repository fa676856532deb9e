import {
  createContext,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ConfirmDialog, type Confirmation } from './ConfirmDialog';
import { useRequiredContext } from './useRequiredContext';

type RequestConfirmation = (confirmation: Confirmation) => void;

interface ConfirmationActions {
  requestConfirmation: RequestConfirmation;
  dismissConfirmation: () => void;
}

const ConfirmationContext = createContext<ConfirmationActions | null>(null);

export function ConfirmationProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  // The confirmation outlives `isOpen`, so the dialog keeps its text while it fades out.
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  const actions = useMemo<ConfirmationActions>(
    () => ({
      requestConfirmation: nextConfirmation => {
        Keyboard.dismiss();
        setConfirmation(nextConfirmation);
        setIsOpen(true);
      },
      dismissConfirmation: () => setIsOpen(false),
    }),
    [],
  );

  return (
    <ConfirmationContext value={actions}>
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
  return useRequiredContext(ConfirmationContext, 'ConfirmationProvider')
    .requestConfirmation;
}

export function useDismissConfirmation(): () => void {
  return useRequiredContext(ConfirmationContext, 'ConfirmationProvider')
    .dismissConfirmation;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
