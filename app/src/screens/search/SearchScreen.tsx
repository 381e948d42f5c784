import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, type ComponentRef } from 'react';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';
import { MAX_QUERY_LENGTH } from '@changing-table/core/search/text';
import { i18n } from '../../features/language/i18n.ts';
import { Field } from '../../ui/Field.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Page } from '../../ui/Page.tsx';
import { useFeatures } from '../frame/features.ts';
import { BeforeSearch } from './BeforeSearch.tsx';
import { Results } from './Results.tsx';

export function SearchScreen() {
  const { search } = useFeatures();
  const { text, outcome, searching } = useStore(search.store);
  const input = useRef<ComponentRef<typeof TextInput>>(null);

  function clear() {
    search.type('');
    input.current?.focus();
  }

  return (
    <Page title={i18n.t('Search')}>
      <Field
        ref={input}
        role="searchbox"
        label={i18n.t('Search for a place or address')}
        placeholder={i18n.t('Place or address')}
        icon={Search}
        value={text}
        onChangeText={search.type}
        onSubmitEditing={search.searchNow}
        enterKeyHint="search"
        autoCorrect={false}
        autoComplete="off"
        action={text && <IconButton icon={X} label={i18n.t('Clear')} onPress={clear} />}
        error={
          outcome.status === 'tooLong' && !searching
            ? i18n.t('Shorten this to {count} characters or fewer.', { count: MAX_QUERY_LENGTH })
            : null
        }
      />
      {outcome.status === 'searched' ? (
        <Results {...outcome} searching={searching} />
      ) : searching ? (
        <Notice title={i18n.t('Searching…')} />
      ) : (
        <BeforeSearch />
      )}
    </Page>
  );
}
