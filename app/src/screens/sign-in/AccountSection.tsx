import UserRound from 'lucide-react-native/icons/user-round';
import { useStore } from 'zustand';
import { i18n } from '../../features/language/i18n.ts';
import { Button } from '../../ui/Button.tsx';
import { List } from '../../ui/Card.tsx';
import { IconDisc } from '../../ui/Notice.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { useFeatures } from '../frame/features.ts';
import { reportUnsaved } from '../frame/report-unsaved.ts';
import { useStack } from '../frame/routes.ts';

export function AccountSection() {
  const { account } = useFeatures();
  const user = useStore(account.store, (state) => state.user);
  const stack = useStack();

  const signIn = () => stack.navigate('SignIn', { intent: { to: 'settings' } });
  const signOut = () => void account.signOut().catch(reportUnsaved);

  return (
    <Section title={i18n.t('OpenStreetMap account')}>
      <List>
        <Row
          leading={<IconDisc glyph={UserRound} />}
          title={user?.displayName ?? i18n.t('Not signed in')}
          detail={
            user ? i18n.t('Your answers carry this name.') : i18n.t('Needed only for answering.')
          }
          actions={
            <Button
              variant="link"
              label={user ? i18n.t('Sign out') : i18n.t('Sign in')}
              onPress={user ? signOut : signIn}
            />
          }
        />
      </List>
    </Section>
  );
}
