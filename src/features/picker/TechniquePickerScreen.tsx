import { useEffect, useState, type ReactElement } from 'react';
import { IconButton, Screen, ScrollBody, TopBar } from '../../components/ui';
import { QuestionIcon } from '../../components/ui/icons';
import { useFileSlotCheck } from '../../hooks/useFileSlotCheck';
import type { ScreenProps } from '../../navigation/routes';
import { useAppStore } from '../../store/hooks';
import { findContinuationSource } from './continuationSource';
import { ContinuationSummary } from './ContinuationSummary';
import { TechniqueList } from './TechniqueList';
import { useNewFileSheet } from './useNewFileSheet';

export function TechniquePickerScreen({
  navigation,
  route: { params },
}: ScreenProps<'TechniquePicker'>): ReactElement {
  const { store } = useAppStore();
  const openNewFileSheet = useNewFileSheet();
  const checkFileSlot = useFileSlotCheck();
  const [source] = useState(
    () =>
      params?.continuation &&
      findContinuationSource(store.getState(), params.continuation),
  );

  useEffect(() => {
    if (params?.techniqueId) {
      openNewFileSheet(params.techniqueId, params);
    } else {
      checkFileSlot();
    }
  }, [checkFileSlot, openNewFileSheet, params]);

  return (
    <Screen>
      <TopBar title={source ? 'Continue with…' : 'What do you want to do?'} />
      <ScrollBody>
        {source && <ContinuationSummary source={source} />}
        <TechniqueList
          onSelect={({ id }) => openNewFileSheet(id, params)}
          renderAccessory={({ id, name }) => (
            <IconButton
              icon={QuestionIcon}
              label={`Help for ${name}`}
              size={20}
              tone="textTertiary"
              onPress={() =>
                navigation.navigate('HelpTopic', { techniqueId: id })
              }
            />
          )}
        />
      </ScrollBody>
    </Screen>
  );
}
