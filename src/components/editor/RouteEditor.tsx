import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Route } from '../../domain/routes/types';
import { useRouteEditor } from '../../hooks/editor/useRouteEditor';
import type { MapLayer } from '../../services/MapRenderer';
import { SheetBackground } from '../common/SheetBackground';
import { MapLayerSheet } from '../map/MapLayerSheet';
import { DraftOverlay } from './DraftOverlay';
import { EditorControls } from './EditorControls';
import { EditorMap } from './EditorMap';
import { PointListSheet } from './PointListSheet';
import { PointSheet } from './PointSheet';
import { TagSheet } from './TagSheet';

interface RouteEditorProps {
  /** Undefined for a new route. */
  savedRoute?: Route;
  onClose: () => void;
}

export function RouteEditor({
  savedRoute,
  onClose,
}: RouteEditorProps): ReactElement {
  const editor = useRouteEditor(savedRoute === undefined);
  const { panel, pointSheet, insertion, closePanel } = editor;
  const [layer, setLayer] = useState<MapLayer>('standard');
  const [sheetHeight, setSheetHeight] = useState<number | null>(null);
  const isSheetOpen = pointSheet.isOpen || panel === 'pointList';
  const isMapCovered =
    pointSheet.isOpen || panel === 'tags' || panel === 'layers';
  const editedPoint = pointSheet.isOpen ? pointSheet.edit?.point : undefined;

  return (
    <View style={styles.fill}>
      <SheetBackground isCovered={isMapCovered}>
        <EditorMap
          camera={editor.camera}
          layer={layer}
          fitPositions={savedRoute?.points}
          sheetHeight={isSheetOpen ? sheetHeight : null}
          focusedPosition={editedPoint}
          userPosition={editor.location.position}
          foundPlace={editor.foundPlace}
          onPlacePress={editor.addPlace}
          onPress={editor.handleMapPress}
        >
          <DraftOverlay
            previewPoint={pointSheet.previewPoint}
            selectedPointId={editedPoint?.id ?? insertion.precedingPointId}
            onPointPress={pointSheet.openPoint}
          />
        </EditorMap>
        <EditorControls
          editor={editor}
          routeId={savedRoute?.id}
          isSheetOpen={isSheetOpen}
          onClose={onClose}
        />
      </SheetBackground>
      <PointListSheet
        isOpen={panel === 'pointList' && !pointSheet.isOpen}
        initialPointId={pointSheet.edit?.point.id}
        onOpenPoint={pointSheet.openPoint}
        onHeightChange={setSheetHeight}
        onClose={closePanel}
      />
      {pointSheet.edit && (
        <PointSheet
          sheet={pointSheet}
          edit={pointSheet.edit}
          onInsertAfter={editor.startInsertion}
          onRelocate={editor.camera.panToPosition}
          onHeightChange={setSheetHeight}
        />
      )}
      <TagSheet isOpen={panel === 'tags'} onClose={closePanel} />
      <MapLayerSheet
        isOpen={panel === 'layers'}
        layer={layer}
        onChange={setLayer}
        onClose={closePanel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
