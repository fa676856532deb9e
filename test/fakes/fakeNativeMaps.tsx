import { useImperativeHandle, type Ref } from 'react';
import { View } from 'react-native';

// The exports of react-native-maps that the app uses. The library throws on import in Jest.

export const nativeCommands = {
  setCamera: jest.fn(),
  animateCamera: jest.fn(),
  getCamera: jest.fn(),
  redraw: jest.fn(),
  setCoordinates: jest.fn(),
};

function createNativeView(testID: string) {
  return function NativeView({ ref, ...props }: { ref: Ref<unknown> }) {
    useImperativeHandle(ref, () => nativeCommands);
    return <View testID={testID} {...props} />;
  };
}

export default createNativeView('map');
export const Marker = createNativeView('marker');
export const Polyline = createNativeView('polyline');
