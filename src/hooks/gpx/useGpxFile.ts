import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../components/common/ToastProvider';
import { useRuntime } from '../../context/RuntimeContext';
import { GpxError, type GpxErrorReason } from '../../domain/gpx/GpxError';
import { buildGpxRouteSource } from '../../domain/gpx/gpxRouteSource';
import type { RouteSource } from '../../domain/routeConversion/types';
import {
  TextFileError,
  type TextFileErrorReason,
} from '../../lib/files/readTextChunks';
import { readGpxFile } from '../../lib/gpx/readGpxFile';
import type { ExternalDocument } from '../../services/DocumentSource';

type RefusalReason = GpxErrorReason | TextFileErrorReason | 'unreadable';

export type GpxFileState =
  | { status: 'none' }
  | ({ document: ExternalDocument } & (
      | { status: 'reading'; progressFraction: number }
      | { status: 'refused'; reason: RefusalReason }
      | { status: 'ready'; source: RouteSource }
    ));

interface GpxFile {
  state: GpxFileState;
  pickFile: () => void;
  cancelReading: () => void;
}

/** Reads `initialDocument`, and then each file that the user picks. */
export function useGpxFile(initialDocument?: ExternalDocument): GpxFile {
  const { t } = useTranslation();
  const { documentSource, diagnostics } = useRuntime();
  const showToast = useShowToast();
  const [document, setDocument] = useState(initialDocument);

  async function pickFile(): Promise<void> {
    try {
      setDocument((await documentSource.pickDocument()) ?? document);
    } catch (error) {
      diagnostics.logEvent('File selection failed', error);
      showToast({
        kind: 'error',
        message: t('gpx.import.pickFailed.message'),
        hint: t('gpx.import.pickFailed.hint'),
      });
    }
  }

  return {
    state: useGpxFileState(document),
    pickFile: () => void pickFile(),
    // The query loses its observer, which aborts its signal.
    cancelReading: () => setDocument(undefined),
  };
}

function useGpxFileState(document?: ExternalDocument): GpxFileState {
  const { fileSystem } = useRuntime();
  const [progressFraction, setProgressFraction] = useState(0);

  async function readSource(
    uri: string,
    signal: AbortSignal,
  ): Promise<RouteSource> {
    setProgressFraction(0);
    const controls = { signal, onProgress: setProgressFraction };
    return buildGpxRouteSource(await readGpxFile(fileSystem, uri, controls));
  }

  const { data: source, error } = useQuery({
    queryKey: ['gpxFile', document?.uri],
    queryFn: document
      ? ({ signal }) => readSource(document.uri, signal)
      : skipToken,
    staleTime: 'static',
  });

  if (document === undefined) {
    return { status: 'none' };
  }
  if (error !== null) {
    return { status: 'refused', document, reason: getRefusalReason(error) };
  }
  return source === undefined
    ? { status: 'reading', document, progressFraction }
    : { status: 'ready', document, source };
}

function getRefusalReason(error: Error): RefusalReason {
  return error instanceof GpxError || error instanceof TextFileError
    ? error.reason
    : 'unreadable';
}
