import type { Venue } from '@changing-table/core/edits/venues';
import { refOf, type TableRef } from '@changing-table/core/osm';
import { hasTable } from '@changing-table/core/tags/read-table';
import { useEffect, useState } from 'react';
import { i18n } from '../../features/language/i18n.ts';
import { TapGuard } from '../../ui/TapGuard.tsx';
import { useThanks } from '../answer/use-submit.ts';
import { useFeatures } from '../frame/features.ts';
import { LeaveGuard } from '../frame/LeaveGuard.tsx';
import { useStack, type ScreenProps } from '../frame/routes.ts';
import { DetailsStep, type Form } from './DetailsStep.tsx';
import { PositionStep } from './PositionStep.tsx';
import { VenueStep } from './VenueStep.tsx';

type Step =
  | { name: 'position' | 'venue' }
  | { name: 'details'; venue: Venue | null; offered: Venue[] }
  | { name: 'saved'; ref: TableRef };

const PREVIOUS = { position: undefined, venue: 'position', details: 'venue' } as const;

/** Three steps over one form, so that going back a step loses nothing. */
export function AddTablePage({ route }: ScreenProps<'AddTable'>) {
  const { by } = route.params;
  const { answers } = useFeatures();
  const stack = useStack();
  const thank = useThanks();
  const [step, setStep] = useState<Step>({ name: 'position' });
  const [at, setAt] = useState({ lat: route.params.at.lat, lon: route.params.at.lon });
  const [form, setForm] = useState<Form>({});

  // The page leaves only once it has rendered without its guard.
  useEffect(() => {
    if (step.name === 'saved') stack.replace('Table', { ref: step.ref });
  }, [stack, step]);
  if (step.name === 'saved') return null;

  function chooseVenue(venue: Venue | null, offered: Venue[]) {
    if (venue && hasTable(venue.tags)) stack.replace('Table', { ref: refOf(venue) });
    else setStep({ name: 'details', venue, offered });
  }

  const previous = PREVIOUS[step.name];
  return (
    <>
      {step.name === 'position' && (
        <PositionStep at={at} onMove={setAt} onConfirm={() => setStep({ name: 'venue' })} />
      )}
      {step.name === 'venue' && <VenueStep at={at} onChoose={chooseVenue} />}
      {step.name === 'details' && (
        <DetailsStep
          venue={step.venue}
          form={form}
          onChange={(changes) => setForm({ ...form, ...changes })}
          onSave={async (place, table) => {
            const answer = await ('osmId' in place
              ? answers.addToVenue(by, place, table)
              : answers.addPlace(by, { ...at, ...place, declined: step.offered }, table));
            thank(answer);
            setStep({ name: 'saved', ref: refOf(answer.target) });
          }}
        />
      )}
      <TapGuard shown={step.name} />
      <LeaveGuard
        title={i18n.t('Discard this table?')}
        unsaved={Object.values(form).some(Boolean)}
        onBack={previous && (() => setStep({ name: previous }))}
      />
    </>
  );
}
