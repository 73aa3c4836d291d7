import { SearchX } from '@icons/SearchX';
import { t } from '@lorrybook/domain/language/translate';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useDeferredValue, useEffect, useRef, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Searching } from '@/hooks/useSearch';
import { SPACE } from '@/theme/scale';
import { Column, Divider } from '../layout';
import { ListEnd, loadMore, type PagedSource } from '../list/paged-source';
import type { RowProps } from '../rows';
import { SearchBox } from '../SearchBox';
import { EmptyState, Unavailable } from '../states';
import { OptionRow } from './OptionRow';
import { SheetFrame } from './SheetFrame';
import { SheetList } from './SheetList';

interface PickerSheetProps<T> {
  title: string;
  search: Searching;
  searchLabel?: string;
  /** A result of `usePages`, or `wholeList(items)`. */
  source: PagedSource<T>;
  keyOf: (item: T) => string;
  describe: (item: T) => RowProps;
  selectedKey?: string | null;
  /** The sheet closes after this. */
  onPick: (item: T) => void;
  /** Enter on a text that nothing matches. */
  onNoMatch?: (() => void) | undefined;
  onClose: () => void;
  /** Above the list, such as an "Add" row, and any sheet that it opens. */
  header?: ReactNode;
  emptyMessage?: string;
}

/** Picks one of any number of things, by search. Enter takes the first match. */
export function PickerSheet<T>({
  title,
  search,
  searchLabel = t('Search'),
  source,
  keyOf,
  describe,
  selectedKey,
  onPick,
  onNoMatch,
  onClose,
  header,
  emptyMessage,
}: PickerSheetProps<T>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const pick = (item: T): void => {
    onPick(item);
    onClose();
  };
  // A quick typist's Enter comes before the answer does, so it waits for it.
  const [enteredOn, setEnteredOn] = useState<string | null>(null);
  useEffect(() => {
    if (enteredOn === null || !search.caughtUp || source.fetchStatus === 'fetching')
      return;
    setEnteredOn(null);
    const [first] = source.items;
    if (enteredOn !== search.text) return;
    if (first === undefined) onNoMatch?.();
    else pick(first);
  });
  const list = useRef<FlashListRef<T>>(null);
  const type = (text: string): void => {
    search.setText(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  };
  const options = (
    <SheetList
      ref={list}
      data={source.items}
      // By place, so that new matches keep their order for the Tab key.
      keyExtractor={(_, index) => String(index)}
      contentContainerStyle={{ paddingBottom: bottom + SPACE.margin }}
      renderItem={({ item }) => (
        <OptionRow
          key={keyOf(item)}
          {...describe(item)}
          selected={keyOf(item) === selectedKey}
          onPress={() => pick(item)}
        />
      )}
      ItemSeparatorComponent={Rule}
      onEndReached={() => loadMore(source)}
      ListFooterComponent={<ListEnd source={source} />}
      ListEmptyComponent={
        source.isPending || source.error ? (
          <Unavailable query={source} />
        ) : (
          <EmptyState
            icon={SearchX}
            title={search.q ? t('No matches') : t('Nothing to choose yet')}
            message={emptyMessage}
          />
        )
      }
    />
  );
  return (
    <SheetFrame tall title={title} onClose={onClose}>
      <Column paddingHorizontal="$margin" paddingBottom="$near">
        <SearchBox
          autoFocus
          label={searchLabel}
          value={search.text}
          onChange={type}
          onSubmit={() => setEnteredOn(search.text)}
        />
      </Column>
      {header}
      <AfterKeys>{options}</AfterKeys>
    </SheetFrame>
  );
}

/**
 * The search box takes keys at once, and the options follow it. They are drawn from an effect, since
 * FlashList changes its own state as it renders, and breaks if a key interrupts a deferred render.
 */
function AfterKeys({ children }: { children: ReactNode }): ReactNode {
  const settled = useDeferredValue(children, null);
  const [drawn, setDrawn] = useState<ReactNode>(null);
  useEffect(() => setDrawn(settled), [settled]);
  return drawn;
}

function Rule(): ReactNode {
  return <Divider marginLeft="$margin" />;
}
