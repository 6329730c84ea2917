import type { Services } from '../services';
import { openDatabase } from './database';
import {
  appLifecycle,
  clipboard,
  connectivity,
  deepLinks,
  haptics,
  softKeyboard,
  splashScreen,
  systemAppearance,
} from './device';
import { documentPicker } from './documentPicker';
import { fileCache } from './fileCache';
import { network } from './network';
import { pdfRenderer } from './pdfRenderer';
import { shareSheet } from './shareSheet';
import { tokenStorage } from './tokenStorage';

export const nativeServices: Services = {
  openDatabase,
  network,
  clock: { getTime: () => Date.now() },
  tokenStorage,
  connectivity,
  appLifecycle,
  softKeyboard,
  deepLinks,
  clipboard,
  haptics,
  splashScreen,
  systemAppearance,
  pdfRenderer,
  fileCache,
  shareSheet,
  documentPicker,
};
