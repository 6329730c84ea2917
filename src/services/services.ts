import type { Database } from './database';
import type {
  AppLifecycle,
  Clipboard,
  Clock,
  Connectivity,
  DeepLinks,
  Haptics,
  SoftKeyboard,
  SplashScreen,
  SystemAppearance,
  TokenStorage,
} from './device';
import type {
  DocumentPicker,
  FileCache,
  PdfRenderer,
  ShareSheet,
} from './documents';
import type { Network } from './network';

/** Every device capability that the app uses. The entry point supplies them. */
export interface Services {
  openDatabase(): Promise<Database>;
  network: Network;
  clock: Clock;
  tokenStorage: TokenStorage;
  connectivity: Connectivity;
  appLifecycle: AppLifecycle;
  softKeyboard: SoftKeyboard;
  deepLinks: DeepLinks;
  clipboard: Clipboard;
  haptics: Haptics;
  systemAppearance: SystemAppearance;
  splashScreen: SplashScreen;
  pdfRenderer: PdfRenderer;
  fileCache: FileCache;
  shareSheet: ShareSheet;
  documentPicker: DocumentPicker;
}
