import { i18n } from '../../../features/language/i18n.ts';
import type { NearestResult } from '../../../features/tables/reads.ts';
import { useDistanceText } from '../../frame/use-distance-text.ts';
import { TableSummary } from '../../table/TableSummary.tsx';

/** Goes inside a Text. */
export function NearestLine({ result }: { result: NearestResult }) {
  const distanceText = useDistanceText();
  if (result.status !== 'ready') {
    return result.status === 'loading'
      ? i18n.t('Loading tables…')
      : i18n.t('The tables here are not on this device yet.');
  }
  if (!result.lead) return i18n.t('No reachable table within 50 km.');
  const distance = distanceText(result.lead.distanceM);
  return (
    <TableSummary
      start={i18n.t('Nearest reachable table {distance}', { distance })}
      found={result.lead}
    />
  );
}
