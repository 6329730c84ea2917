import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../../theme';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { ScrollBody } from '../ui/ScrollBody';
import { Separator } from '../ui/Separator';
import { useOverlay, type MenuOptions } from './overlayContext';

export function Menu({ title, groups }: MenuOptions): ReactElement {
  const { closeSheet } = useOverlay();
  const visibleGroups = groups
    .map(group => group.filter(item => !!item))
    .filter(group => group.length > 0);
  return (
    <ScrollBody>
      {title ? (
        <AppText variant="bar" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
      ) : null}
      {visibleGroups.map((group, groupIndex) => (
        <Fragment key={groupIndex}>
          {groupIndex > 0 && <Separator />}
          {group.map((item, itemIndex) => (
            <ListRow
              key={itemIndex}
              title={item.label}
              subtitle={item.disabledReason ?? item.detail}
              icon={item.icon}
              leading={item.leading}
              tone={item.isDestructive ? 'danger' : undefined}
              disabled={item.disabledReason !== undefined}
              onPress={() => {
                closeSheet();
                item.onPress();
              }}
            />
          ))}
        </Fragment>
      ))}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  title: { paddingBottom: 8, paddingHorizontal: sizes.pageMargin },
});
