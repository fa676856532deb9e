import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../common/Sheet';
import { TextButton } from '../common/TextButton';
import { EmojiCatalog } from './EmojiCatalog';

interface EmojiSheetProps {
  isOpen: boolean;
  selectedEmoji: string;
  onSelect: (emoji: string) => void;
  /** Also called after a selection. */
  onClose: () => void;
}

export function EmojiSheet({
  isOpen,
  selectedEmoji,
  onSelect,
  onClose,
}: EmojiSheetProps): ReactElement {
  const { t } = useTranslation();

  function handleSelect(emoji: string): void {
    onSelect(emoji);
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('editor.emoji.all')}
      height="100%"
      onClose={onClose}
      actions={<TextButton label={t('common.back')} onPress={onClose} />}
    >
      <EmojiCatalog selectedEmoji={selectedEmoji} onSelect={handleSelect} />
    </Sheet>
  );
}
