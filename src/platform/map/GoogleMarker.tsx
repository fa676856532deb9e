import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import { Marker, type MapMarker } from 'react-native-maps';
import type { MapMarkerProps } from '../../services/MapRenderer';
import { toCoordinate } from './coordinates';
import { useMarkerDrag } from './useMarkerDrag';

export function GoogleMarker(props: MapMarkerProps): ReactElement {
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
      // Android would keep the bitmap of a removed view and draw it over the image.
      key={children ? 'view' : 'image'}
      ref={markerRef}
      coordinate={toCoordinate(position)}
      anchor={props.anchor}
      zIndex={props.zIndex}
      rotation={props.rotationDeg}
      image={image}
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
