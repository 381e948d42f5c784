import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { i18n } from '../../features/language/i18n.ts';
import { outageText } from '../../features/language/outages.ts';
import type { Outcome } from '../../features/search/search.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { List } from '../../ui/Card.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Text } from '../../ui/Text.tsx';
import { useFeatures } from '../frame/features.ts';
import { ResultRow } from './ResultRow.tsx';

type Props = Extract<Outcome, { status: 'searched' }> & { searching: boolean };

export function Results({ query, results, failure, searching }: Props) {
  const { search } = useFeatures();
  const count = results.length;
  const summary = failure
    ? i18n.t(
        '{count, plural, =0 {No results on this device} one {# result on this device} other {# results on this device}}',
        { count },
      )
    : i18n.t('{count, plural, =0 {No results} one {# result} other {# results}}', { count });

  useEffect(() => {
    // Phones do not read out a changed status by themselves.
    if (!searching) AccessibilityInfo.announceForAccessibility(summary);
  }, [summary, searching]);

  return (
    <>
      {failure && (
        <Banner icon={CloudOff} tone="warning" text={i18n.t('Search unavailable offline')}>
          <Button variant="link" label={i18n.t('Try again')} onPress={search.searchNow} />
        </Banner>
      )}
      {failure && failure !== 'unreachable' && <Text variant="detail">{outageText(failure)}</Text>}
      <Text role="status" variant="detail">
        {searching ? i18n.t('Searching…') : summary}
      </Text>
      {count === 0 ? (
        <Notice
          icon={SearchX}
          title={i18n.t('Nothing found for “{query}”', { query })}
          detail={
            failure
              ? i18n.t(
                  'Offline, you can find tables, saved places, and the streets of downloaded cities.',
                )
              : i18n.t('Check the spelling, or try the name of the town alone.')
          }
        />
      ) : (
        <>
          <List>
            {results.map((result) => (
              <ResultRow key={JSON.stringify(result)} result={result} />
            ))}
          </List>
          <Text variant="caption">{i18n.t('© OpenStreetMap contributors, GeoNames')}</Text>
        </>
      )}
    </>
  );
}
