import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, View, type LayoutRectangle } from 'react-native';
import { Marker, type MapMarker } from 'react-native-maps';
import type { MapMarkerProps } from '../../services/MapRenderer';
import { toCoordinate } from './coordinates';
import { useMarkerDrag } from './useMarkerDrag';

/** The `identifier` of every marker without `onPress`. */
export const PASSIVE_MARKER_ID = 'passive';

export function GoogleMarker(props: MapMarkerProps): ReactElement {
  // Android reads `zIndex` and `rotation` only when it creates the marker.
  const creationKey = [
    props.zIndex,
    props.rotationDeg,
    props.children ? 'view' : 'image',
  ].join();
  return <NativeMarker key={creationKey} {...props} />;
}

function NativeMarker(props: MapMarkerProps): ReactElement {
  const { position, image, appearanceKey, onPress, onDragEnd, children } =
    props;
  const markerRef = useRef<MapMarker>(null);
  const dragHandlers = useMarkerDrag(markerRef, props);
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);

  // The map shows a bitmap of `children`. Tracking the view would redraw it on every frame.
  useEffect(() => {
    if (layout !== null) {
      markerRef.current?.redraw();
    }
  }, [layout, appearanceKey]);

  return (
    <Marker
      ref={markerRef}
      coordinate={toCoordinate(position)}
      anchor={props.anchor}
      zIndex={props.zIndex}
      rotation={props.rotationDeg}
      // On iOS, `image` is a view and `icon` is the bitmap. Android has only `image`.
      {...(Platform.OS === 'ios' ? { icon: image } : { image })}
      identifier={onPress ? undefined : PASSIVE_MARKER_ID}
      accessibilityLabel={props.accessibilityLabel}
      tracksViewChanges={children !== undefined && layout === null}
      tappable={onPress !== undefined}
      draggable={onDragEnd !== undefined}
      onPress={() => onPress?.()}
      {...dragHandlers}
    >
      {children && (
        <View
          collapsable={false}
          onLayout={event => setLayout(event.nativeEvent.layout)}
        >
          {children}
        </View>
      )}
    </Marker>
  );
}
