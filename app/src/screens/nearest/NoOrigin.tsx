import LocateOff from 'lucide-react-native/icons/locate-off';
import { useStore } from 'zustand';
import { i18n } from '../../features/language/i18n.ts';
import { isLocating } from '../../features/location/location.ts';
import { Button } from '../../ui/Button.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { useFeatures } from '../frame/features.ts';
import { useStack } from '../frame/routes.ts';
import { useEnableLocation } from './use-enable-location.ts';

export function NoOrigin() {
  const location = useStore(useFeatures().location.store);
  const stack = useStack();
  const enableLocation = useEnableLocation();
  const denied = location.permission === 'denied';

  const message = isLocating(location)
    ? { title: i18n.t('Finding your position…') }
    : {
        icon: LocateOff,
        title: i18n.t('Where should we look?'),
        detail: denied ? i18n.t('Location is off.') : i18n.t('Your position could not be found.'),
      };

  return (
    <Notice {...message}>
      <Button
        label={i18n.t('Search for a place')}
        onPress={() => stack.popTo('Tabs', { screen: 'Search' })}
      />
      <Button
        variant="tinted"
        label={i18n.t('Pick a point on the map')}
        onPress={() => stack.popTo('Tabs', { screen: 'Map' })}
      />
      {denied && (
        <Button variant="link" label={i18n.t('Enable location')} onPress={enableLocation} />
      )}
    </Notice>
  );
}
