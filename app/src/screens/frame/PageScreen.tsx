import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { StyleSheet } from 'react-native';
import { i18n } from '../../features/language/i18n.ts';
import { IconButton } from '../../ui/IconButton.tsx';
import { Page, type PageProps } from '../../ui/Page.tsx';
import { FocusHolder } from './FocusHolder.tsx';

/** The frame of a route that covers the tabs. */
export function PageScreen(props: Omit<PageProps, 'back'>) {
  const navigation = useNavigation();
  const back = (
    <IconButton
      variant="sunken"
      icon={ArrowLeft}
      label={i18n.t('Back')}
      onPress={() => navigation.goBack()}
    />
  );
  return (
    <FocusHolder role="main" aria-label={props.title} style={StyleSheet.absoluteFill}>
      <Page {...props} back={back} />
    </FocusHolder>
  );
}
