import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../../features/language/i18n.ts';
import { IconButton } from '../../ui/IconButton.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { FocusHolder } from './FocusHolder.tsx';

interface Props extends Pick<ComponentProps<typeof Sheet>, 'clear' | 'maxShare' | 'footer'> {
  title: string;
  /** A quiet line above the title, for what the sheet is about. */
  eyebrow?: string;
  subtitle?: string;
  children?: ReactNode;
}

/** The frame of a route that is shown as a sheet. */
export function SheetScreen({ title, eyebrow, subtitle, children, ...sheet }: Props) {
  const navigation = useNavigation();
  const close = () => navigation.isFocused() && navigation.goBack();
  return (
    <FocusHolder role="dialog" aria-modal aria-label={title} style={StyleSheet.absoluteFill}>
      <Sheet {...sheet} onClose={close}>
        <View style={styles.header}>
          <View style={styles.words}>
            {eyebrow ? <Text variant="detail">{eyebrow}</Text> : null}
            <Text variant="heading" level={1}>
              {title}
            </Text>
          </View>
          <IconButton variant="sunken" icon={X} label={i18n.t('Close')} onPress={close} />
        </View>
        {subtitle ? (
          <Text variant="detail" style={styles.subtitle}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Sheet>
    </FocusHolder>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  words: { flex: 1, alignSelf: 'center', gap: 4 },
  subtitle: { marginTop: -10 },
});
