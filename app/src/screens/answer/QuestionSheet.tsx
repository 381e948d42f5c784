import type { Table } from '@changing-table/core/table';
import { useState, type ReactNode } from 'react';
import { i18n } from '../../features/language/i18n.ts';
import { titleOf } from '../../features/language/kinds.ts';
import { Choice, type Option } from '../../ui/Choice.tsx';
import { Text } from '../../ui/Text.tsx';
import { SheetScreen } from '../frame/SheetScreen.tsx';
import { SubmitButton } from './SubmitButton.tsx';
import { publishedText } from './words.ts';

interface Props<Value> {
  about: Pick<Table, 'name' | 'kind'> & { street?: string | null };
  title: string;
  subtitle?: string;
  options: Option<Value>[];
  /** The options that publish nothing themselves. */
  unpublished?: NoInfer<Value>[];
  onSubmit: (value: NoInfer<Value>) => Promise<void> | void;
  /** Between the options and the button. */
  children?: ReactNode;
}

export function QuestionSheet<Value>(props: Props<Value>) {
  const { about, title, subtitle, options, unpublished = [], onSubmit, children } = props;
  const [value, setValue] = useState<Value>();
  const mayPublish = unpublished.length < options.length;
  const publishes = value === undefined ? mayPublish : !unpublished.includes(value);

  return (
    <SheetScreen
      eyebrow={[titleOf(about), about.street].filter(Boolean).join(', ')}
      title={title}
      subtitle={subtitle}
      footer={
        <>
          {mayPublish && <Text variant="caption">{publishedText()}</Text>}
          <SubmitButton
            label={publishes ? i18n.t('Submit') : i18n.t('Continue')}
            onSubmit={value === undefined ? undefined : () => onSubmit(value)}
          />
        </>
      }
    >
      <Choice label={title} options={options} value={value} onChange={setValue} />
      {children}
    </SheetScreen>
  );
}
