import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, ButtonRow, Screen, ScreenFooter } from '../../components/ui';
import { PlusIcon, UsersIcon } from '../../components/ui/icons';
import { isBlank } from '../../domain/text';
import { useFileSlotCheck } from '../../hooks/useFileSlotCheck';
import { useFocusedState } from '../../hooks/useFocusedState';
import type { ScreenProps } from '../../navigation/routes';
import { useActions } from '../../store/hooks';
import { SearchField } from '../search/SearchField';
import { SearchResults } from '../search/SearchResults';
import { HomeHeader } from './HomeHeader';
import { HomeList } from './HomeList';
import { selectHeaderSyncState } from './homeModel';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const state = useFocusedState();
  const actions = useActions();
  const checkFileSlot = useFileSlotCheck();
  const [query, setQuery] = useState('');
  const hasFiles = Object.keys(state.files).length > 0;

  useFocusEffect(
    useCallback(() => {
      actions.syncNow();
    }, [actions]),
  );

  function startNewFile(): void {
    if (checkFileSlot()) {
      navigation.navigate('TechniquePicker');
    }
  }

  return (
    <Screen>
      <HomeHeader syncState={selectHeaderSyncState(state)} />
      {(hasFiles || query !== '') && <SearchField onChange={setQuery} />}
      {isBlank(query) ? (
        <>
          <HomeList state={state} />
          <ScreenFooter>
            <ButtonRow>
              <Button
                label="Join"
                variant="secondary"
                icon={UsersIcon}
                onPress={() => navigation.navigate('Join')}
              />
              <Button
                label="New file"
                icon={PlusIcon}
                style={styles.newFile}
                onPress={startNewFile}
              />
            </ButtonRow>
          </ScreenFooter>
        </>
      ) : (
        <SearchResults state={state} query={query} />
      )}
    </Screen>
  );
}

// A zero basis keeps both buttons on one line with large text.
const styles = StyleSheet.create({
  newFile: { flex: 1, paddingHorizontal: 4 },
});
