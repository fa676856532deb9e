import FileCheck from 'lucide-react-native/icons/file-check';
import FileDown from 'lucide-react-native/icons/file-down';
import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { GpxFileState } from '../../hooks/gpx/useGpxFile';
import { MAX_GPX_MEGABYTE_COUNT } from '../../lib/gpx/readGpxFile';
import { SCREEN_MARGIN, spacing } from '../../styles/metrics';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconDisc } from '../common/IconDisc';
import { ProgressBar } from '../common/ProgressBar';
import { TextButton } from '../common/TextButton';

/** Holds both lines of text at the largest font scale. */
const BOX_HEIGHT = 70;

const STATUS_APPEARANCES = {
  none: { icon: FolderOpen, tone: 'neutral', actionKey: 'gpx.import.browse' },
  reading: { icon: FileDown, tone: 'accent', actionKey: 'common.cancel' },
  ready: { icon: FileCheck, tone: 'accent', actionKey: 'gpx.import.change' },
  refused: { icon: FileX, tone: 'error', actionKey: 'gpx.import.change' },
} as const;

interface GpxFileBoxProps {
  state: GpxFileState;
  onPick: () => void;
  onCancel: () => void;
}

/** The chosen file and its status. It has the same size in every state. */
export function GpxFileBox({
  state,
  onPick,
  onCancel,
}: GpxFileBoxProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { icon, tone, actionKey } = STATUS_APPEARANCES[state.status];
  return (
    <Card style={[styles.box, state.status === 'none' && styles.emptyBox]}>
      <IconDisc icon={icon} tone={tone} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
          {state.status === 'none'
            ? t('gpx.import.noFile')
            : state.document.fileName || t('gpx.import.unnamedFile')}
        </AppText>
        <FileStatus state={state} />
      </View>
      <TextButton
        label={t(actionKey)}
        onPress={state.status === 'reading' ? onCancel : onPick}
      />
    </Card>
  );
}

function FileStatus({ state }: { state: GpxFileState }): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  if (state.status === 'reading') {
    return (
      <View style={styles.progress}>
        <ProgressBar
          label={t('gpx.import.readingFile')}
          fraction={state.progressFraction}
        />
      </View>
    );
  }
  return (
    <AppText
      accessibilityLiveRegion="polite"
      variant="caption"
      color="mutedText"
      numberOfLines={1}
    >
      {state.status === 'none'
        ? t('gpx.import.noFileHint', {
            maxMegabyteCount: MAX_GPX_MEGABYTE_COUNT,
          })
        : t(`gpx.import.fileStatus.${state.status}`)}
    </AppText>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    box: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: spacing.md,
      height: BOX_HEIGHT,
      marginBottom: spacing.md,
      marginHorizontal: SCREEN_MARGIN,
      paddingVertical: 0,
    },
    emptyBox: { borderColor: colors.plannedLine, borderStyle: 'dashed' },
    texts: { flex: 1 },
    progress: { paddingVertical: 6 },
  });
