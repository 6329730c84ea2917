import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { CaretRightIcon, type Icon } from './icons';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Pick<
  TouchableProps,
  | 'onPress'
  | 'onLongPress'
  | 'disabled'
  | 'role'
  | 'aria-checked'
  | 'aria-expanded'
> {
  title: string;
  subtitle?: string;
  /** A plain icon, for settings and menus. */
  icon?: Icon;
  /** A tile or an avatar. */
  leading?: ReactNode;
  /** Non-interactive content inside the row's touch area. */
  trailing?: ReactNode;
  /** A control of its own, beside the row's touch area. */
  accessory?: ReactNode;
  value?: string;
  hasChevron?: boolean;
  tone?: ColorName;
  titleLineCount?: number;
}

/** A full-width row. It includes the page margin, so its ripple reaches the edges. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  accessory,
  value,
  hasChevron = false,
  tone,
  titleLineCount = 2,
  ...touchableProps
}: ListRowProps): ReactElement {
  const contentTone = touchableProps.disabled ? 'textTertiary' : tone;
  const content = (
    <>
      {icon && <Glyph icon={icon} size={22} tone={contentTone} />}
      {leading}
      <View style={styles.text}>
        <AppText
          weight="medium"
          tone={contentTone}
          numberOfLines={titleLineCount}
          style={styles.title}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" tone="textTertiary" numberOfLines={3}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? <AppText tone="textTertiary">{value}</AppText> : null}
      {trailing}
      {hasChevron && (
        <Glyph icon={CaretRightIcon} size={16} tone="textTertiary" />
      )}
    </>
  );
  const contentStyle = [
    styles.content,
    accessory ? styles.beforeAccessory : {},
  ];
  return (
    <View style={styles.row}>
      {touchableProps.onPress ? (
        <Touchable {...touchableProps} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: sizes.row,
    paddingVertical: 9,
    paddingHorizontal: sizes.pageMargin,
  },
  beforeAccessory: { paddingEnd: 4 },
  text: { flex: 1, gap: 1 },
  // Keeps a short right-to-left title beside its tile and above its subtitle.
  title: { alignSelf: 'flex-start' },
  accessory: { flexDirection: 'row', alignItems: 'center', paddingEnd: 6 },
});
