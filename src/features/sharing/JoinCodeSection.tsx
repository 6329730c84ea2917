import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOverlay } from '../../components/overlay';
import {
  AppText,
  Button,
  ButtonRow,
  SectionHeader,
  Touchable,
} from '../../components/ui';
import {
  ArrowsClockwiseIcon,
  CopyIcon,
  ExportIcon,
} from '../../components/ui/icons';
import { useCopyText } from '../../hooks/useCopyText';
import { useServices } from '../../hooks/useServices';
import { useShareText } from '../../hooks/useShareText';
import { sizes } from '../../theme';
import { buildJoinLink, formatInvitation } from './joinCodes';
import { JoinCodeText } from './JoinCodeText';
import { QrCode } from './QrCode';
import { QrCodeSheet } from './QrCodeSheet';
import { RevokeCodeButton } from './RevokeCodeButton';
import { useJoinCodeCreation } from './useJoinCodeCreation';
import type { SharedFile } from './useSharedFile';

interface JoinCodeSectionProps {
  file: SharedFile;
  code: string;
  isOffline: boolean;
}

function describeCode({ isFull, collaborative }: SharedFile): string {
  return isFull
    ? 'Nobody else can join until a place is free'
    : `People who use it join as ${collaborative ? 'editors' : 'viewers'}`;
}

export function JoinCodeSection({
  file,
  code,
  isOffline,
}: JoinCodeSectionProps): ReactElement {
  const { network } = useServices();
  const { openSheet } = useOverlay();
  const copyText = useCopyText();
  const shareText = useShareText();
  const [replaceCode, isReplacing] = useJoinCodeCreation(file);
  const link = buildJoinLink(network.baseUrl, code);
  return (
    <>
      <SectionHeader
        title="Join code"
        trailing={<RevokeCodeButton fileId={file.id} isOffline={isOffline} />}
      />
      <View style={styles.body}>
        <View style={styles.codeRow}>
          <View style={styles.codeColumn}>
            <JoinCodeText code={code} />
            <AppText variant="caption" tone="textTertiary">
              {describeCode(file)}
            </AppText>
          </View>
          <Touchable
            aria-label="Enlarge the QR code"
            onPress={() =>
              openSheet({
                label: 'Scan to join',
                content: <QrCodeSheet code={code} link={link} />,
              })
            }
          >
            <QrCode text={link} size={94} />
          </Touchable>
        </View>
        <ButtonRow>
          <Button
            label="Copy"
            icon={CopyIcon}
            variant="secondary"
            size="small"
            fillsRow
            onPress={() => copyText(code)}
          />
          <Button
            label="Send"
            icon={ExportIcon}
            variant="secondary"
            size="small"
            fillsRow
            onPress={() =>
              shareText(file.title, formatInvitation(file.title, code, link))
            }
          />
          <Button
            label="New code"
            icon={ArrowsClockwiseIcon}
            variant="secondary"
            size="small"
            fillsRow
            disabled={isOffline}
            isBusy={isReplacing}
            onPress={replaceCode}
          />
        </ButtonRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: 10, paddingHorizontal: sizes.pageMargin },
  codeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
  },
  codeColumn: { flexGrow: 1, flexBasis: 0, minWidth: 184, gap: 2 },
});
