import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../components/common/Screen';
import { GpxFileBox } from '../components/gpx/GpxFileBox';
import { GpxFilePrompt } from '../components/gpx/GpxFilePrompt';
import { RouteConversionForm } from '../components/gpx/RouteConversionForm';
import { getFileNameStem } from '../domain/gpx/gpxFileName';
import { useGpxFile } from '../hooks/gpx/useGpxFile';
import type { PhoneScreenProps } from '../navigation/types';

export function RouteImportScreen({
  navigation,
  route: { params },
}: PhoneScreenProps<'RouteImport'>): ReactElement {
  const { t } = useTranslation();
  const { state, pickFile, cancelReading } = useGpxFile(params.document);
  const fileBox = (
    <GpxFileBox state={state} onPick={pickFile} onCancel={cancelReading} />
  );

  return (
    <Screen title={t('gpx.import.title')} onBack={() => navigation.goBack()}>
      {state.status === 'ready' ? (
        <RouteConversionForm
          key={state.document.uri}
          source={state.source}
          origin="file"
          fallbackName={
            getFileNameStem(state.document.fileName) ||
            t('gpx.import.defaultName')
          }
          header={fileBox}
        />
      ) : (
        <>
          {fileBox}
          <GpxFilePrompt state={state} onPick={pickFile} />
        </>
      )}
    </Screen>
  );
}
