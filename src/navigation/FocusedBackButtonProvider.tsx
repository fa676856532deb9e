import { useIsFocused } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { BackButtonContext } from '../components/common/useBackPress';

/** A covered screen stays mounted with its open sheets, which must not intercept the back action. */
export function FocusedBackButtonProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const backButton = useContext(BackButtonContext);
  const isFocused = useIsFocused();
  return (
    <BackButtonContext value={isFocused ? backButton : null}>
      {children}
    </BackButtonContext>
  );
}
