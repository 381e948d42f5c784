import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useStore } from 'zustand';
import { i18n } from '../../features/language/i18n.ts';
import { titleOf } from '../../features/language/kinds.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { useContribute } from '../answer/use-contribute.ts';
import { useFeatures } from '../frame/features.ts';
import { useTable } from '../frame/use-table.ts';

export function PassedOverBanner() {
  const { nearest } = useFeatures();
  const contribute = useContribute();
  const ref = useStore(nearest.store, ({ passedOver }) => passedOver.at(-1));
  const lookup = useTable(ref);

  if (!ref || lookup?.status !== 'found') return null;
  return (
    <Banner icon={SkipForward} text={i18n.t('Skipped {place}.', { place: titleOf(lookup.table) })}>
      <Button
        variant="link"
        label={i18n.t('Report what was wrong')}
        onPress={() => contribute({ to: 'changed', ref })}
      />
      <Button variant="link" label={i18n.t('Undo')} onPress={nearest.undoPassOver} />
    </Banner>
  );
}
