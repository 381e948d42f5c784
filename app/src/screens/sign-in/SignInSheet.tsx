import { StackActions, useIsFocused } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { SignInProblem } from '../../features/account/account.ts';
import { i18n } from '../../features/language/i18n.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import type { Glyph } from '../../ui/Icon.tsx';
import { IconDisc } from '../../ui/Notice.tsx';
import { Text } from '../../ui/Text.tsx';
import { routeOf } from '../answer/use-contribute.ts';
import { useFeatures } from '../frame/features.ts';
import { useStack, type ScreenProps } from '../frame/routes.ts';
import { SheetScreen } from '../frame/SheetScreen.tsx';

export function SignInSheet({ route }: ScreenProps<'SignIn'>) {
  const { intent } = route.params;
  const { account, services } = useFeatures();
  const { user, signingIn, problem } = useStore(account.store);
  const stack = useStack();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!user || !isFocused) return;
    if (intent.to === 'mine' || intent.to === 'settings') stack.goBack();
    else stack.dispatch(StackActions.replace(...routeOf(intent, user)));
  }, [stack, intent, user, isFocused]);

  const hasClient = services.config.osmClientId !== null;
  const warning = hasClient ? problem : 'noClient';
  return (
    <SheetScreen
      title={i18n.t('Sign in to OpenStreetMap')}
      footer={
        <Button
          label={signingIn ? i18n.t('Signing in…') : i18n.t('Continue to OpenStreetMap')}
          busy={signingIn}
          disabled={!hasClient}
          onPress={() => void account.signIn(intent)}
        />
      }
    >
      {warning && <Banner tone="warning" icon={TriangleAlert} text={problemText(warning)} />}
      <Point
        icon={UserRound}
        title={i18n.t('You need an account only once')}
        detail={i18n.t('It is free. After that, each answer takes seconds.')}
      />
      <Point
        icon={Globe}
        title={i18n.t('Your edits are public')}
        detail={i18n.t(
          'Anyone can see the place, the time and your user name. Adding a table also sends the area around it.',
        )}
      />
      <Point
        icon={LockKeyhole}
        title={i18n.t('Your password stays with OpenStreetMap')}
        detail={i18n.t('You sign in, or create the account, on its own page.')}
      />
    </SheetScreen>
  );
}

function Point({ icon, title, detail }: { icon: Glyph; title: string; detail: string }) {
  return (
    <View style={styles.point}>
      <IconDisc glyph={icon} />
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        <Text variant="detail">{detail}</Text>
      </View>
    </View>
  );
}

function problemText(problem: SignInProblem | 'noClient'): string {
  return {
    noClient: i18n.t('This build of the app has no OpenStreetMap client id, so it cannot sign in.'),
    unknownClient: i18n.t('OpenStreetMap does not know the client id of this build of the app.'),
    denied: i18n.t('The app was not given permission. It needs that to send your answers.'),
    expired: i18n.t('That sign-in has run out. Please try again.'),
    offline: i18n.t('OpenStreetMap could not be reached. Check your connection and try again.'),
    blocked: i18n.t('OpenStreetMap has blocked this account. Its website says why.'),
    storage: i18n.t('The sign-in could not be kept in secure storage on this device.'),
    revoked: i18n.t('OpenStreetMap has signed you out. Your unsent answers are kept.'),
  }[problem];
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 4 },
  words: { flex: 1, gap: 1 },
});
