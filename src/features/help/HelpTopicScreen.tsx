import type { ReactElement } from 'react';
import {
  Button,
  Screen,
  ScreenFooter,
  ScrollBody,
  TopBar,
} from '../../components/ui';
import type { RootStackParams, ScreenProps } from '../../navigation/routes';
import { getTechnique } from '../../techniques/registry';
import { useNewFileSheet } from '../picker/useNewFileSheet';
import { HelpArticle } from './HelpArticle';

export function HelpTopicScreen({
  navigation,
  route,
}: ScreenProps<'HelpTopic'>): ReactElement {
  const { techniqueId } = route.params;
  const openNewFileSheet = useNewFileSheet();

  // Opened from the picker, the new file keeps the picker's project and continuation.
  function startFile(): void {
    const pickerRoute = navigation
      .getState()
      .routes.find(({ name }) => name === 'TechniquePicker');
    openNewFileSheet(
      techniqueId,
      pickerRoute?.params as RootStackParams['TechniquePicker'],
    );
  }

  return (
    <Screen>
      <TopBar title="Help" />
      <ScrollBody>
        <HelpArticle technique={getTechnique(techniqueId)} />
      </ScrollBody>
      <ScreenFooter>
        <Button label="Start with this technique" onPress={startFile} />
      </ScreenFooter>
    </Screen>
  );
}
