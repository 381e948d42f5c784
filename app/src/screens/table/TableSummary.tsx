import type { Found } from '@changing-table/core/nearest';
import { Fragment } from 'react';
import { visitNotes } from '../../features/language/visit.ts';
import { Text } from '../../ui/Text.tsx';
import { useFeatures } from '../frame/features.ts';

/** A row's second line: how it begins, then what else decides a visit. Goes inside a Text. */
export function TableSummary({ start, found }: { start: string; found: Found }) {
  const { tables } = useFeatures();
  return (
    <>
      {start}
      {visitNotes(found, tables.now()).map(({ text, warns }) => (
        <Fragment key={text}>
          {' · '}
          {warns ? (
            <Text variant="label" colour="warning">
              {text}
            </Text>
          ) : (
            text
          )}
        </Fragment>
      ))}
    </>
  );
}
