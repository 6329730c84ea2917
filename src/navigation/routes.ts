import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { TechniqueId } from '../domain/types';

/** Entries that a new file carries on from. */
export interface Continuation {
  fileId: string;
  entryIds: string[];
}

export type RootStackParams = {
  Home: undefined;
  TechniquePicker:
    { projectId?: string; continuation?: Continuation } | undefined;
  HelpIndex: undefined;
  HelpTopic: { techniqueId: TechniqueId };
  /** `entryId` opens the file at that entry. */
  Editor: { fileId: string; entryId?: string };
  PdfPreview: { fileId: string };
  Combine: { fileIds?: string[]; mode?: 'project' | 'merge' } | undefined;
  Project: { projectId: string };
  Share: { fileId: string; section?: 'guests' };
  Join: { code?: string } | undefined;
  SignIn: undefined;
  Account: undefined;
  UploadFiles: undefined;
  RecoveredText: undefined;
  Backup: undefined;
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
