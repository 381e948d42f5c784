import { Modal, ScrollView, StyleSheet } from 'react-native';
import { Button } from './Button.tsx';
import { Card } from './Card.tsx';
import { TapGuard } from './TapGuard.tsx';
import { Text } from './Text.tsx';
import { useTheme } from './theme.ts';

interface Props {
  title: string;
  detail?: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A question over everything else, shown for as long as it is rendered. */
export function Confirm({ title, detail, confirmLabel, cancelLabel, onConfirm, onCancel }: Props) {
  const theme = useTheme();
  return (
    <Modal
      transparent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onCancel}
    >
      <ScrollView style={{ backgroundColor: theme.scrim }} contentContainerStyle={styles.centre}>
        <Card style={styles.dialog}>
          <Text variant="heading" level={2}>
            {title}
          </Text>
          {detail ? <Text colour="muted">{detail}</Text> : null}
          <Button variant="tinted" label={cancelLabel} onPress={onCancel} />
          <Button label={confirmLabel} onPress={onConfirm} />
        </Card>
      </ScrollView>
      <TapGuard shown={title} first={null} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24 },
  dialog: { width: '100%', maxWidth: 400, padding: 20 },
});
