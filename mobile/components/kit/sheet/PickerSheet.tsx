import { SearchX } from '@icons/SearchX';
import { type ReactNode, useDeferredValue, useEffect, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Searching } from '@/hooks/useSearch';
import { MARGIN } from '@/theme/metrics';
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
  onClose: () => void;
  /** Above the list, such as an "Add" row, and any sheet that it opens. */
  header?: ReactNode;
  emptyMessage?: string;
}

/** Picks one of any number of things, by search. Enter takes the first match. */
export function PickerSheet<T>({
  title,
  search,
  searchLabel = 'Search',
  source,
  keyOf,
  describe,
  selectedKey,
  onPick,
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
    if (enteredOn === null || !search.settled || source.fetchStatus === 'fetching')
      return;
    setEnteredOn(null);
    const [first] = source.items;
    if (first !== undefined && enteredOn === search.text) pick(first);
  });
  // The search box takes keys at once, and the options follow it.
  const opening = useDeferredValue(false, true);
  return (
    <SheetFrame tall title={title} onClose={onClose}>
      <Column paddingHorizontal={MARGIN} paddingBottom={8}>
        <SearchBox
          autoFocus
          label={searchLabel}
          value={search.text}
          onChange={search.setText}
          onSubmit={() => setEnteredOn(search.text)}
        />
      </Column>
      {header}
      {!opening && (
        <SheetList
          // New matches start afresh: recycled rows would be out of order for the Tab key.
          key={source.items.slice(0, 10).map(keyOf).join()}
          data={source.items}
          keyExtractor={keyOf}
          contentContainerStyle={{ paddingBottom: bottom + MARGIN }}
          renderItem={({ item }) => (
            <OptionRow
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
                title={search.q ? 'No matches' : 'Nothing to choose yet'}
                message={emptyMessage}
              />
            )
          }
        />
      )}
    </SheetFrame>
  );
}

function Rule(): ReactNode {
  return <Divider marginLeft={MARGIN} />;
}
