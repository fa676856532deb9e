import type { CodegenTypes } from 'react-native';
import type { Listener, Unsubscribe } from '../services/Emitter';

export function subscribeToNativeEvent<Value>(
  addListener: CodegenTypes.EventEmitter<Value>,
  listener: Listener<Value>,
): Unsubscribe {
  const subscription = addListener(listener);
  return () => subscription.remove();
}
