import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { LicensesScreen } from '../features/about/LicensesScreen';
import { PrivacyScreen } from '../features/about/PrivacyScreen';
import { AccountScreen } from '../features/account/AccountScreen';
import { UploadFilesScreen } from '../features/account/UploadFilesScreen';
import { BackupScreen } from '../features/backup/BackupScreen';
import { MakeRoomScreen } from '../features/backup/MakeRoomScreen';
import { CombineScreen } from '../features/combine/CombineScreen';
import { EditorScreen } from '../features/editor/EditorScreen';
import { PdfPreviewScreen } from '../features/export/PdfPreviewScreen';
import { HelpIndexScreen } from '../features/help/HelpIndexScreen';
import { HelpTopicScreen } from '../features/help/HelpTopicScreen';
import { HomeScreen } from '../features/home/HomeScreen';
import { TechniquePickerScreen } from '../features/picker/TechniquePickerScreen';
import { ProjectScreen } from '../features/projects/ProjectScreen';
import { useRoundEndAlert } from '../features/rounds/useRoundEndAlert';
import { JoinScreen } from '../features/sharing/JoinScreen';
import { ShareScreen } from '../features/sharing/ShareScreen';
import { useJoinLinks } from '../features/sharing/useJoinLinks';
import { SignInScreen } from '../features/signIn/SignInScreen';
import { RecoveredTextScreen } from '../features/sync/RecoveredTextScreen';
import { useNoticeToasts } from '../features/sync/useNoticeToasts';
import type { RootStackParams } from './routes';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator(): ReactElement {
  useNoticeToasts();
  useJoinLinks();
  useRoundEndAlert();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, freezeOnBlur: true }}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="TechniquePicker" component={TechniquePickerScreen} />
      <Stack.Screen name="HelpIndex" component={HelpIndexScreen} />
      <Stack.Screen name="HelpTopic" component={HelpTopicScreen} />
      <Stack.Screen name="Editor" component={EditorScreen} />
      <Stack.Screen name="PdfPreview" component={PdfPreviewScreen} />
      <Stack.Screen name="Combine" component={CombineScreen} />
      <Stack.Screen name="Project" component={ProjectScreen} />
      <Stack.Screen name="Share" component={ShareScreen} />
      <Stack.Screen name="Join" component={JoinScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="UploadFiles" component={UploadFilesScreen} />
      <Stack.Screen name="RecoveredText" component={RecoveredTextScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="MakeRoom" component={MakeRoomScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
    </Stack.Navigator>
  );
}
