import type { Venue } from '@changing-table/core/edits/venues';
import { distanceM } from '@changing-table/core/geo';
import { useState } from 'react';
import { byId } from '../../features/answers/queue.ts';
import { i18n } from '../../features/language/i18n.ts';
import { QuestionSheet } from '../answer/QuestionSheet.tsx';
import { useFeatures } from '../frame/features.ts';
import { useStack, type ScreenProps } from '../frame/routes.ts';
import { useDistanceText } from '../frame/use-distance-text.ts';
import { venueDetail, venueTitle } from './venue-text.ts';

/** Asks about a point that was added while the places around it could not be seen. */
export function LookalikesSheet({ route }: ScreenProps<'Lookalikes'>) {
  const { answers } = useFeatures();
  const stack = useStack();
  const distanceText = useDistanceText();
  const [answer] = useState(() => byId(answers.store.getState().answers, route.params.id));
  if (answer?.progress.state !== 'queued') return null;

  const { id, target, progress } = answer;
  const options = (progress.lookalikes ?? []).map((venue) => ({
    value: venue,
    label: venueTitle(venue),
    detail: venueDetail(venue, distanceText(distanceM(target, venue))),
  }));
  return (
    <QuestionSheet<Venue | null>
      about={target}
      title={i18n.t('Is it one of these places?')}
      subtitle={i18n.t('They are on the map already, close to the place that you added.')}
      options={[
        ...options,
        { value: null, label: i18n.t('No, add it as a new place'), apart: true },
      ]}
      onSubmit={async (same) => {
        await answers.decide(id, same);
        if (stack.isFocused()) stack.goBack();
      }}
    />
  );
}
