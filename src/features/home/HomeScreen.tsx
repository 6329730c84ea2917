import type { ReactElement } from 'react';
import { ListRow, Screen, ScrollBody } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { useAppState } from '../../store/hooks';
import { selectFiles } from '../../store/selectors';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const files = useAppState(selectFiles);
  return (
    <Screen>
      <ScrollBody>
        {files.map(file => (
          <ListRow
            key={file.id}
            title={file.title}
            onPress={() => navigation.navigate('Editor', { fileId: file.id })}
          />
        ))}
      </ScrollBody>
    </Screen>
  );
}
