import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Describes the file behind a `content:` URI. A result is null when the provider gives none. */
export interface Spec extends TurboModule {
  getByteCount(uri: string): Promise<number | null>;
  getDisplayName(uri: string): Promise<string | null>;
}

/** Null on iOS, where codegen skips a module whose name ends in `Android`. */
export default TurboModuleRegistry.get<Spec>('NativeContentResolverAndroid');
