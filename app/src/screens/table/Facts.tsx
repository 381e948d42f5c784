import { isLocked } from '@changing-table/core/nearest';
import { refOf } from '@changing-table/core/osm';
import type { Table, Wheelchair } from '@changing-table/core/table';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Baby from 'lucide-react-native/icons/baby';
import Blocks from 'lucide-react-native/icons/blocks';
import Coins from 'lucide-react-native/icons/coins';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Toilet from 'lucide-react-native/icons/toilet';
import { i18n } from '../../features/language/i18n.ts';
import { dayText } from '../../features/language/times.ts';
import { feeText, lockNote } from '../../features/language/visit.ts';
import { Button } from '../../ui/Button.tsx';
import { Divided } from '../../ui/Card.tsx';
import { Text } from '../../ui/Text.tsx';
import { useContribute } from '../answer/use-contribute.ts';
import { useSetting } from '../frame/use-setting.ts';
import { Fact } from './Fact.tsx';
import { HoursFact } from './HoursFact.tsx';

export function Facts({ table }: { table: Table }) {
  const [hasCentralKey] = useSetting('hasCentralKey');
  const contribute = useContribute();
  const ref = refOf(table);
  const lock = lockNote(table.lock, isLocked(table, hasCentralKey));
  const whichKey = table.lock === 'centralKey' ? i18n.t('Euro or RADAR key') : null;
  // A café can have a level entrance and a cramped toilet, or the reverse.
  const isVenue = table.kind !== 'amenity=toilets';

  return (
    <Divided>
      {table.hours && <HoursFact table={table} asTyped={table.hours.text} />}
      {lock && <Fact icon={KeyRound} {...lock} detail={whichKey} />}
      {table.customersOnly && <Fact icon={ShoppingBag} text={i18n.t('Customers only')} />}
      {table.fee !== null && <Fact icon={Coins} text={feeText(table.fee)} />}
      {table.makeshift && <Fact icon={Info} text={i18n.t('Makeshift surface')} />}
      <Fact
        icon={Accessibility}
        text={i18n.t('Wheelchair: {access}', { access: accessText(table.wheelchair) })}
        detail={isVenue ? i18n.t('Entrance and rooms') : null}
      >
        <Button
          variant="link"
          label={i18n.t('Answer wheelchair')}
          onPress={() => contribute({ to: 'wheelchair', ref })}
        />
      </Fact>
      {isVenue && (
        <Fact icon={Toilet} text={i18n.t('Wheelchair toilet')}>
          <Value value={table.toiletWheelchair} />
        </Fact>
      )}
      <Fact icon={Blocks} text={i18n.t('Play corner')}>
        <Presence present={table.playCorner} recorded={table.playCornerRecorded} />
      </Fact>
      <Fact icon={Baby} text={i18n.t('High chair')}>
        <Presence present={table.highChair} recorded={table.highChairRecorded} />
      </Fact>
      <Fact text={i18n.t('Last edited {day}', { day: dayText(table.editedAt) })}>
        <Button
          variant="link"
          label={i18n.t('Something changed?')}
          onPress={() => contribute({ to: 'changed', ref })}
        />
      </Fact>
    </Divided>
  );
}

function Value({ value }: { value: Wheelchair | null }) {
  if (!value) return <Text variant="detail">{i18n.t('Not recorded')}</Text>;
  return (
    <Text variant="label">
      {{ yes: i18n.t('Yes'), limited: i18n.t('Limited'), no: i18n.t('No') }[value]}
    </Text>
  );
}

function Presence({ present, recorded }: { present: boolean; recorded: boolean }) {
  return <Value value={present ? 'yes' : recorded ? 'no' : null} />;
}

function accessText(access: Wheelchair | null): string {
  if (!access) return i18n.t('not recorded');
  return { yes: i18n.t('yes'), limited: i18n.t('limited'), no: i18n.t('no') }[access];
}
