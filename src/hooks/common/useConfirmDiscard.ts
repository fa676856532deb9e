import { useTranslation } from 'react-i18next';
import { useRequestConfirmation } from '../../components/common/ConfirmationProvider';

type UnsavedWork = 'newRoute' | 'routeChanges' | 'newMarker' | 'pointChanges';
type ConfirmDiscard = (work: UnsavedWork, onConfirm: () => void) => void;

export function useConfirmDiscard(): ConfirmDiscard {
  const { t } = useTranslation();
  const requestConfirmation = useRequestConfirmation();
  return (work, onConfirm) =>
    requestConfirmation({
      title: t(`editor.discard.${work}.title`),
      message: t(`editor.discard.${work}.message`),
      confirmLabel: t('editor.discard.confirm'),
      cancelLabel: t('editor.discard.cancel'),
      onConfirm,
    });
}
