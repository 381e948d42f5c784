import type { Table } from '@changing-table/core/table';
import { useState, type ComponentType } from 'react';
import type { User } from '../../features/account/vault.ts';
import { i18n } from '../../features/language/i18n.ts';
import type { ScreenProps } from '../frame/routes.ts';
import { SheetScreen } from '../frame/SheetScreen.tsx';
import { useTable } from '../frame/use-table.ts';
import { TablesNotice } from '../table/TablesNotice.tsx';

export interface QuestionProps {
  table: Table;
  by: User;
}

/**
 * Gives a question its table as it was on opening. If it followed the mirror, an answer could
 * replace a value that arrived meanwhile and that the user never saw.
 */
export function withSeenTable(Question: ComponentType<QuestionProps>) {
  return function QuestionRoute({ route }: ScreenProps<'AnswerRoom'>) {
    const lookup = useTable(route.params.ref);
    const [seen, setSeen] = useState<Table>();

    if (seen) return <Question table={seen} by={route.params.by} />;
    if (lookup?.status === 'found') setSeen(lookup.table);
    if (!lookup || lookup.status === 'found') return null;
    return (
      <SheetScreen title={i18n.t('Changing table')}>
        <TablesNotice status={lookup.status} />
      </SheetScreen>
    );
  };
}
