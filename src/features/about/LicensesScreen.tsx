import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import licenses from '../../assets/licenses.generated.json';
import { SheetTitle, useOverlay } from '../../components/overlay';
import {
  AppText,
  ListRow,
  Screen,
  ScrollBody,
  Separator,
  TopBar,
  useScrollEdgeProps,
} from '../../components/ui';
import { sizes } from '../../theme';

type LicenseNotice = (typeof licenses.notices)[number];

export function LicensesScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="Licences" />
      <LicenseList />
    </Screen>
  );
}

function LicenseList(): ReactElement {
  const { openSheet } = useOverlay();
  return (
    <FlatList
      {...useScrollEdgeProps()}
      data={licenses.notices}
      keyExtractor={notice => notice.name}
      initialNumToRender={15}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        <AppText tone="textSecondary" style={styles.introduction}>
          With thanks to the makers of these works.
        </AppText>
      }
      renderItem={({ item: notice }) => (
        <ListRow
          title={notice.name}
          subtitle={notice.license}
          hasChevron
          onPress={() =>
            openSheet({
              label: notice.name,
              content: <LicenseSheet notice={notice} />,
            })
          }
        />
      )}
    />
  );
}

function LicenseSheet({ notice }: { notice: LicenseNotice }): ReactElement {
  const text = licenses.texts[notice.textIndex] ?? '';
  return (
    <>
      <SheetTitle title={notice.name} message={notice.license} />
      <ScrollBody hasMargin>
        <AppText selectable variant="caption" tone="textSecondary">
          {text.includes(notice.copyright)
            ? text
            : `${notice.copyright}\n\n${text}`}
        </AppText>
      </ScrollBody>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingVertical: 8, paddingHorizontal: sizes.pageMargin },
});
