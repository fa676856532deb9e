import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ExternalDocument } from '../services/DocumentSource';

export type PhoneStackParams = {
  RouteList: undefined;
  /** Without `routeId`, the editor starts with a blank route. */
  RouteEditor: { routeId?: string };
  RouteDetail: { routeId: string };
  /** Without `document`, the screen offers the file picker. */
  RouteImport: { document?: ExternalDocument };
  SessionDetail: { sessionId: string };
  SessionToRoute: { sessionId: string };
  Compare: { sessionIds: string[] };
  Settings: undefined;
  Backup: undefined;
  Diagnostics: undefined;
  About: undefined;
  Licenses: undefined;
};

export type PhoneNavigation = NativeStackNavigationProp<PhoneStackParams>;

export type PhoneScreenProps<Name extends keyof PhoneStackParams> =
  NativeStackScreenProps<PhoneStackParams, Name>;
