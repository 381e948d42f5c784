import { i18n } from '../../../features/language/i18n.ts';
import { noLeadText } from '../../../features/language/no-lead.ts';
import type { NearestResult } from '../../../features/tables/reads.ts';
import { Text } from '../../../ui/Text.tsx';
import { useDistanceText } from '../../frame/use-distance-text.ts';
import { TableSummary } from '../../table/TableSummary.tsx';

export function NearestLine({ result }: { result: NearestResult }) {
  const distanceText = useDistanceText();
  if (result.status !== 'ready' || !result.lead)
    return <Text variant="detail">{noLeadText(result.status)}</Text>;
  const distance = distanceText(result.lead.distanceM);
  return (
    <TableSummary
      start={i18n.t('Nearest reachable table {distance}', { distance })}
      found={result.lead}
    />
  );
}
