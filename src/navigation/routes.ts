import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { TechniqueId } from '../domain/types';

/** Entries that a new file carries on from. */
export interface Continuation {
  fileId: string;
  entryIds: string[];
}

export type SignInPurpose = 'sync' | 'share' | 'join';

export type RootStackParams = {
  Home: undefined;
  /** `techniqueId` opens the new-file sheet for that technique at once. */
  TechniquePicker:
    | {
        projectId?: string;
        continuation?: Continuation;
        techniqueId?: TechniqueId;
      }
    | undefined;
  HelpIndex: undefined;
  HelpTopic: { techniqueId: TechniqueId };
  /** `entryId` opens the file at that entry. */
  Editor: { fileId: string; entryId?: string };
  PdfPreview: { fileId: string };
  Combine: { fileIds?: string[]; mode?: 'project' | 'merge' } | undefined;
  Project: { projectId: string };
  Share: { fileId: string; section?: 'guests' };
  /** `code` is submitted at once. */
  Join: { code?: string } | undefined;
  /** Returns to the screen that opened it. */
  SignIn: { purpose: SignInPurpose } | undefined;
  Account: undefined;
  UploadFiles: undefined;
  RecoveredText: undefined;
  /** `opensPicker` opens the document picker at once. */
  Backup: { opensPicker: boolean } | undefined;
  MakeRoom: undefined;
  Privacy: undefined;
  Licenses: undefined;
};

export type ScreenProps<Name extends keyof RootStackParams> =
  NativeStackScreenProps<RootStackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
