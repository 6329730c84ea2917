import { Fragment, useContext, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMemberIdentity } from '../../components/members';
import {
  AppText,
  Avatar,
  ListRow,
  SectionHeader,
  Separator,
} from '../../components/ui';
import { ScrollContainerContext } from '../../components/ui/useScrollIntoView';
import { LIMITS } from '../../domain/limits';
import { createRefusal } from '../../domain/result';
import type { Member } from '../../domain/types';
import { useAppState } from '../../store/hooks';
import { selectOnlineUserIds, selectUserId } from '../../store/selectors';
import { sizes } from '../../theme';
import { GuestControls } from './GuestControls';
import { listGuests } from './guests';
import { ROLE_LABELS } from './roles';
import type { SharedFile } from './useSharedFile';

interface MemberListProps {
  file: SharedFile;
  isOffline: boolean;
  scrollsIntoView?: boolean;
}

function describeMember(
  file: SharedFile,
  member: Member,
  isOnline: boolean,
): string {
  const hasRoleMenu =
    file.isOwn && file.canCollaborate && member.role !== 'owner';
  const details = hasRoleMenu ? [] : [ROLE_LABELS[member.role]];
  if (member.role === 'editor' && !file.collaborative) {
    details.push('Can’t open it while collaboration is off');
  } else if (isOnline) {
    details.push('Here now');
  } else if (member.role !== 'owner' && member.email) {
    details.push(member.email);
  }
  return details.join(' · ');
}

export function MemberList({
  file,
  isOffline,
  scrollsIntoView = false,
}: MemberListProps): ReactElement {
  const userId = useAppState(selectUserId);
  const onlineUserIds = useAppState(state =>
    selectOnlineUserIds(state, file.id),
  );
  const scrollContainer = useContext(ScrollContainerContext);
  const viewRef = useRef<View>(null);
  const hasScrolledRef = useRef(false);
  const guestCount = listGuests(file.members).length;

  function scrollIntoViewOnce(): void {
    if (scrollsIntoView && !hasScrolledRef.current) {
      hasScrolledRef.current = true;
      scrollContainer?.scrollIntoView(viewRef.current, 'top');
    }
  }

  return (
    <View ref={viewRef} collapsable={false} onLayout={scrollIntoViewOnce}>
      <SectionHeader
        title="Guests"
        detail={`${guestCount} of ${LIMITS.guestCount}`}
      />
      {guestCount === 0 ? (
        <AppText tone="textTertiary" style={styles.note}>
          No guests yet. People appear here as they join.
        </AppText>
      ) : (
        file.members.map((member, index) => {
          const identity = getMemberIdentity(file.members, member.userId);
          const isSelf = member.userId === userId;
          const isOnline = !isSelf && onlineUserIds.includes(member.userId);
          return (
            <Fragment key={member.userId}>
              {index > 0 && <Separator />}
              <ListRow
                title={isSelf ? 'You' : identity.name}
                subtitle={describeMember(file, member, isOnline)}
                leading={<Avatar {...identity} size={36} isOnline={isOnline} />}
                accessory={
                  file.isOwn &&
                  !isSelf && (
                    <GuestControls
                      file={file}
                      guest={member}
                      name={identity.name}
                      isOffline={isOffline}
                    />
                  )
                }
              />
            </Fragment>
          );
        })
      )}
      {file.isOwn && file.isFull && (
        <AppText variant="caption" tone="textTertiary" style={styles.note}>
          {`${createRefusal('guestLimit').message}. Remove a guest first.`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingVertical: 4, paddingHorizontal: sizes.pageMargin },
});
