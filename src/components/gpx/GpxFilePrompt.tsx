import FolderOpen from 'lucide-react-native/icons/folder-open';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_IMPORTED_MARKER_COUNT } from '../../domain/gpx/gpxRouteSource';
import type { GpxFileState } from '../../hooks/gpx/useGpxFile';
import { MAX_GPX_MEGABYTE_COUNT } from '../../lib/gpx/readGpxFile';
import { Button } from '../common/Button';
import { MessageState } from '../common/MessageState';
import { ScreenFooter } from '../common/ScreenFooter';
import { RouteIllustration } from '../routes/RouteIllustration';

interface GpxFilePromptProps {
  state: Exclude<GpxFileState, { status: 'ready' }>;
  onPick: () => void;
}

/** The content and the footer of the import screen until it has a route to preview. */
export function GpxFilePrompt({
  state,
  onPick,
}: GpxFilePromptProps): ReactElement {
  const { t } = useTranslation();

  function getButtonLabel(): string {
    switch (state.status) {
      case 'none':
        return t('gpx.import.chooseFile');
      case 'refused':
        return t('gpx.import.chooseAnotherFile');
      case 'reading':
        return t('gpx.import.readingPercent', {
          percent: Math.round(state.progressFraction * 100),
        });
    }
  }

  return (
    <>
      {state.status === 'refused' ? (
        <MessageState
          icon={TriangleAlert}
          tone="error"
          title={t(`gpx.refusals.${state.reason}.title`)}
          message={t(`gpx.refusals.${state.reason}.message`, {
            maxMegabyteCount: MAX_GPX_MEGABYTE_COUNT,
            maxMarkerCount: MAX_IMPORTED_MARKER_COUNT,
          })}
        />
      ) : (
        <MessageState
          illustration={<RouteIllustration />}
          title={t(`gpx.import.prompts.${state.status}.title`)}
          message={t(`gpx.import.prompts.${state.status}.message`)}
        />
      )}
      <ScreenFooter>
        <Button
          icon={FolderOpen}
          label={getButtonLabel()}
          isBusy={state.status === 'reading'}
          onPress={onPick}
          style={styles.button}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
