import type { Appearance } from '../domain/types';

export type Unsubscribe = () => void;

export interface Clock {
  /** Milliseconds since the epoch, by the phone's own clock. */
  getTime(): number;
}

export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state soon after subscribing, then on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface SoftKeyboard {
  /** Calls `listener` with the current state at once, then on each change. */
  subscribe(listener: (isVisible: boolean) => void): Unsubscribe;
}

export interface DeepLinks {
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface Clipboard {
  writeText(text: string): void;
  readText(): Promise<string>;
}

export interface Haptics {
  /** A light tap: add, score, drop. */
  playImpact(): void;
  /** A stronger pattern: a round has ended. */
  playNotification(): void;
}

export interface SystemAppearance {
  /** Makes the keyboard, share sheet and other system views follow the app's theme. */
  setAppearance(appearance: Appearance): void;
}

export interface SplashScreen {
  hide(): void;
}
