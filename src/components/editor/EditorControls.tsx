import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardVisible } from '../../hooks/common/useIsKeyboardVisible';
import type { RouteEditorState } from '../../hooks/editor/useRouteEditor';
import { useRouteSaving } from '../../hooks/editor/useRouteSaving';
import { spacing } from '../../styles/metrics';
import { DistancePill } from './DistancePill';
import { EditorNotices } from './EditorNotices';
import { EditorToolbar } from './EditorToolbar';
import { EditorTopBar } from './EditorTopBar';
import { FirstPointsHint } from './FirstPointsHint';
import { RoutePanel } from './RoutePanel';

interface EditorControlsProps {
  editor: RouteEditorState;
  routeId?: string;
  /** True while a sheet takes the place of the bottom controls. */
  isSheetOpen: boolean;
  onClose: () => void;
}

/** Everything that floats above the map. */
export function EditorControls({
  editor,
  routeId,
  isSheetOpen,
  onClose,
}: EditorControlsProps): ReactElement {
  const { top, right, left } = useSafeAreaInsets();
  const { isSaving, saveDraft } = useRouteSaving(routeId);
  const { location, insertion } = editor;
  const isSearching = editor.panel === 'search' && !isSheetOpen;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.container,
        { paddingTop: top, paddingRight: right, paddingLeft: left },
      ]}
    >
      <EditorTopBar
        isSearching={isSearching}
        isSaving={isSaving}
        onSearchOpen={() => editor.openPanel('search')}
        onSearchClose={editor.closePanel}
        onPlaceShow={editor.showPlace}
        onPlaceAdd={editor.addPlace}
        onClose={onClose}
        onSave={saveDraft}
      >
        <DistancePill />
        <EditorNotices
          isLocationDenied={location.isDenied && !isSheetOpen}
          isInserting={insertion.precedingPointId !== null}
          onOpenSettings={location.openSettings}
          onStopInsertion={insertion.stopInsertion}
        />
      </EditorTopBar>
      {!isSearching && !isSheetOpen && <BottomControls editor={editor} />}
    </KeyboardAvoidingView>
  );
}

function BottomControls({
  editor: { location, insertion, openPanel },
}: Pick<EditorControlsProps, 'editor'>): ReactElement {
  // Above the keyboard, a small phone has room for the panel only.
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <View style={styles.bottomControls}>
      {!isKeyboardVisible && (
        <>
          <FirstPointsHint kind={insertion.kind} />
          <EditorToolbar
            isLocating={location.isLocating}
            onLocate={location.requestPosition}
            onOpenLayers={() => openPanel('layers')}
          />
        </>
      )}
      <RoutePanel
        kind={insertion.kind}
        onKindChange={insertion.setKind}
        onOpenTags={() => openPanel('tags')}
        onOpenPointList={() => openPanel('pointList')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  bottomControls: { gap: spacing.md, pointerEvents: 'box-none' },
});
