import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SheetTitle, useOverlay } from '../../components/overlay';
import { Button, ScreenFooter, ScrollBody } from '../../components/ui';
import { JoinCodeText } from './JoinCodeText';
import { QrCode } from './QrCode';

export function QrCodeSheet({
  code,
  link,
}: {
  code: string;
  link: string;
}): ReactElement {
  const { closeSheet } = useOverlay();
  return (
    <>
      <SheetTitle
        title="Scan to join"
        message="Point a phone’s camera at it, or type the code."
      />
      <ScrollBody contentContainerStyle={styles.body}>
        <QrCode text={link} size={280} />
        <JoinCodeText code={code} />
      </ScrollBody>
      <ScreenFooter>
        <Button label="Done" variant="secondary" onPress={closeSheet} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ body: { alignItems: 'center', gap: 12 } });
