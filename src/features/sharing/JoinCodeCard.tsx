import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SheetTitle, useOverlay } from '../../components/overlay';
import {
  AppText,
  Button,
  ButtonRow,
  ScreenFooter,
  ScrollBody,
  Touchable,
} from '../../components/ui';
import { CopyIcon, ExportIcon } from '../../components/ui/icons';
import { useCopyText } from '../../hooks/useCopyText';
import { useServices } from '../../hooks/useServices';
import { useShareText } from '../../hooks/useShareText';
import { buildJoinLink, formatInvitation } from './joinCodes';
import { QrCode } from './QrCode';
import type { SharedFile } from './useSharedFile';

interface JoinCodeCardProps {
  file: SharedFile;
  code: string;
  renewalButton: ReactElement;
}

function describeCode({ isFull, collaborative }: SharedFile): string {
  return isFull
    ? 'Nobody else can join until a place is free'
    : `People who use it join as ${collaborative ? 'editors' : 'viewers'}`;
}

export function JoinCodeCard({
  file,
  code,
  renewalButton,
}: JoinCodeCardProps): ReactElement {
  const { network } = useServices();
  const { openSheet } = useOverlay();
  const copyText = useCopyText();
  const shareText = useShareText();
  const link = buildJoinLink(network.baseUrl, code);
  return (
    <>
      <View style={styles.codeRow}>
        <View style={styles.codeColumn}>
          <CodeText code={code} />
          <AppText variant="caption" tone="textTertiary">
            {describeCode(file)}
          </AppText>
        </View>
        <Touchable
          aria-label="Enlarge the QR code"
          onPress={() =>
            openSheet({
              label: 'Scan to join',
              content: <QrSheet code={code} link={link} />,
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
        {renewalButton}
      </ButtonRow>
    </>
  );
}

function CodeText({ code }: { code: string }): ReactElement {
  return (
    <AppText
      selectable
      variant="title"
      aria-label={`Join code ${[...code].join(' ')}`}
      maxFontSizeMultiplier={1}
      style={styles.code}
    >
      {code}
    </AppText>
  );
}

function QrSheet({ code, link }: { code: string; link: string }): ReactElement {
  const { closeSheet } = useOverlay();
  return (
    <>
      <SheetTitle
        title="Scan to join"
        message="Point a phone’s camera at it, or type the code."
      />
      <ScrollBody contentContainerStyle={styles.sheet}>
        <QrCode text={link} size={280} />
        <CodeText code={code} />
      </ScrollBody>
      <ScreenFooter>
        <Button label="Done" variant="secondary" onPress={closeSheet} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  codeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
  },
  codeColumn: { flexGrow: 1, flexBasis: 0, minWidth: 184, gap: 2 },
  code: { fontSize: 28, lineHeight: 36, letterSpacing: 3 },
  sheet: { alignItems: 'center', gap: 12 },
});
