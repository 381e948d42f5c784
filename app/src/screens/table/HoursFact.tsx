import { openingOf } from '@changing-table/core/hours/opening';
import type { Table } from '@changing-table/core/table';
import Clock from 'lucide-react-native/icons/clock';
import { useCallback } from 'react';
import { i18n } from '../../features/language/i18n.ts';
import { hoursNote } from '../../features/language/visit.ts';
import { useFeatures } from '../frame/features.ts';
import { useNow } from '../frame/use-now.ts';
import { useRead } from '../frame/use-read.ts';
import { Fact } from './Fact.tsx';

export function HoursFact({ table, asTyped }: { table: Table; asTyped: string }) {
  const { tables } = useFeatures();
  const opening = useRead(
    useCallback(() => openingOf(table, tables.now()), [table, tables]),
    useNow(),
  );
  const note = opening && hoursNote(opening, tables.now());
  if (!note) return <Fact icon={Clock} text={i18n.t('Opening hours')} detail={asTyped} />;

  const opensLater = opening.state === 'closed' && opening.change;
  const text = opensLater ? `${i18n.t('Closed')} · ${note.text}` : note.text;
  return <Fact icon={Clock} text={text} warns={note.warns} detail={asTyped} />;
}
