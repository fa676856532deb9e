import Check from 'lucide-react-native/icons/check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useBackPress } from '../../components/common/useBackPress';
import type { SessionSnapshot } from '../../domain/recording/sessionSnapshot';
import { SummaryDetails } from '../components/SummaryDetails';
import { useTextFormats } from '../hooks/useTextFormats';
import { useWatchRuntime } from '../hooks/useWatchRuntime';
import { selectSummaryContent } from '../presentation/summaryContent';
import { MessageScreen } from './MessageScreen';
import { QuestionScreen } from './QuestionScreen';

interface SummaryScreenProps {
  snapshot: SessionSnapshot;
  onClose: (wasSaved: boolean) => void;
}

export function SummaryScreen({
  snapshot,
  onClose,
}: SummaryScreenProps): ReactElement {
  const formats = useTextFormats();
  const { t } = formats;
  const { recorder } = useWatchRuntime();
  const [prompt, setPrompt] = useState<'discard' | 'storageFull' | null>(null);
  const [isWriting, setIsWriting] = useState(false);
  const summary = selectSummaryContent(formats, snapshot);
  const closePrompt = (): void => setPrompt(null);
  useBackPress(prompt !== null, closePrompt);

  function monitorWrite(write: Promise<unknown>): void {
    setIsWriting(true);
    write.catch(() => {
      setIsWriting(false);
      setPrompt('storageFull');
    });
  }

  const saveAction = {
    label: t('common.save'),
    icon: Check,
    isDisabled: isWriting,
    onPress: () =>
      monitorWrite(recorder.saveSession().then(() => onClose(true))),
  };
  const discardAction = {
    label: t('watch.discard'),
    icon: Trash2,
    isDisabled: isWriting,
    onPress: () => setPrompt('discard'),
  };

  if (prompt === 'storageFull') {
    return (
      <MessageScreen
        messageName="storageFull"
        actionLabel={t('watch.ok')}
        onAction={closePrompt}
      />
    );
  }
  if (prompt === 'discard') {
    // Keep takes the position of the Discard that was just pressed, so a double tap loses nothing.
    return (
      <QuestionScreen
        title={t('watch.summary.confirmDiscard')}
        detail={summary.totals}
        left={{
          label: t('watch.summary.keep'),
          icon: Undo2,
          variant: 'secondary',
          onPress: closePrompt,
        }}
        right={{
          ...discardAction,
          variant: 'destructive',
          onPress: () =>
            monitorWrite(recorder.discardSession().then(() => onClose(false))),
        }}
      />
    );
  }
  return summary.isTooShort ? (
    <QuestionScreen
      title={t('watch.summary.tooShort')}
      detail={summary.totals}
      left={{ ...discardAction, variant: 'secondary' }}
      right={saveAction}
    />
  ) : (
    <SummaryDetails
      summary={summary}
      saveAction={saveAction}
      discardAction={discardAction}
    />
  );
}
