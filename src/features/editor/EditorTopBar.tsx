import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getMemberIdentity } from '../../components/members';
import {
  AppText,
  AvatarGroup,
  IconButton,
  TopBar,
  Touchable,
} from '../../components/ui';
import { DotsThreeIcon } from '../../components/ui/icons';
import { useAppState } from '../../store/hooks';
import {
  selectFile,
  selectMembers,
  selectOnlineUserIds,
} from '../../store/selectors';
import {
  useEditor,
  useEditorView,
  useIsComposing,
} from '../../techniques/common/editorContext';
import { createStyleHook, sizes } from '../../theme';
import { RoundBadge } from '../rounds/RoundBadge';
import { useRound } from '../rounds/useRound';
import { EntryLimitCount } from './EntryLimitCount';
import { FileSyncLabel } from './FileSyncStatus';
import { useEditorMenu } from './useEditorMenu';

export function EditorTopBar(): ReactElement {
  const styles = useStyles();
  const { fileId } = useEditor();
  const openEditorMenu = useEditorMenu();
  const round = useRound();
  const isComposing = useIsComposing();
  const isTitleShown =
    useEditorView(state => state.isTitleScrolledAway) || isComposing;
  const title = useAppState(state => selectFile(state, fileId)?.title);
  return (
    <View style={[styles.bar, isTitleShown && styles.dividedBar]}>
      <TopBar
        trailing={
          <>
            <EntryLimitCount />
            {isTitleShown && round ? (
              <RoundBadge round={round} />
            ) : (
              <MemberAvatars />
            )}
            <IconButton
              icon={DotsThreeIcon}
              label="File menu"
              tone="textPrimary"
              onPress={openEditorMenu}
            />
          </>
        }
      >
        <View style={isTitleShown && styles.twoLines}>
          {isTitleShown && (
            <AppText
              variant="bar"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {title}
            </AppText>
          )}
          <FileSyncLabel />
        </View>
      </TopBar>
    </View>
  );
}

function MemberAvatars(): ReactElement | null {
  const styles = useStyles();
  const { fileId } = useEditor();
  const navigation = useNavigation();
  const members = useAppState(state => selectMembers(state, fileId));
  const onlineUserIds = useAppState(state =>
    selectOnlineUserIds(state, fileId),
  );
  if (members.length < 2) {
    return null;
  }
  const avatars = members.map(({ userId }) => ({
    ...getMemberIdentity(members, userId),
    isOnline: onlineUserIds.includes(userId),
  }));
  const names = avatars.map(({ name, isOnline }) =>
    isOnline ? `${name} (here now)` : name,
  );
  return (
    <Touchable
      aria-label={`Members: ${names.join(', ')}`}
      onPress={() =>
        navigation.navigate('Share', { fileId, section: 'guests' })
      }
      style={styles.avatars}
    >
      <AvatarGroup avatars={avatars} background="editorBackground" />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: { borderBottomWidth: 1, borderColor: 'transparent' },
  dividedBar: { borderColor: colors.separator },
  twoLines: { paddingBottom: 4 },
  avatars: {
    height: sizes.touchTarget,
    justifyContent: 'center',
    paddingStart: 4,
  },
}));
