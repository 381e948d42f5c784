import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { OutboxPause } from '../../../features/answers/outbox.ts';
import { i18n } from '../../../features/language/i18n.ts';
import { Banner } from '../../../ui/Banner.tsx';
import { Button } from '../../../ui/Button.tsx';
import { useFeatures } from '../../frame/features.ts';
import { useStack } from '../../frame/routes.ts';
import { useOpenLink } from '../../frame/use-open-link.ts';
import { pauseText } from './reasons.ts';

/** Where on OpenStreetMap's website the user can end a pause. */
const PAGES: Partial<Record<OutboxPause, string>> = {
  terms: '/account/terms',
  blocked: '/login',
  forbidden: '/login',
};

export function PauseBanner({ pause }: { pause: OutboxPause }) {
  const { osmWebUrl } = useFeatures().services.config;
  const stack = useStack();
  const openLink = useOpenLink();
  const page = PAGES[pause];

  if (!page && pause !== 'unauthorised') return <Banner icon={Clock} text={pauseText(pause)} />;
  return (
    <Banner tone="warning" icon={TriangleAlert} text={pauseText(pause)}>
      <Button
        variant="link"
        label={page ? i18n.t('Open the website') : i18n.t('Sign in')}
        onPress={() =>
          page ? openLink(osmWebUrl + page) : stack.navigate('SignIn', { intent: { to: 'mine' } })
        }
      />
    </Banner>
  );
}
