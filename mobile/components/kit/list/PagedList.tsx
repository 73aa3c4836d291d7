import { SearchX } from '@icons/SearchX';
import { type Day, dayHeading } from '@lorrybook/domain/time';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useContext, useRef } from 'react';
import { serverToday } from '@/api/clock';
import { BodyPaddingContext } from '../frame';
import { Column } from '../layout';
import { EmptyState, type EmptyStateProps, Unavailable } from '../states';
import { Caption } from '../text';
import { useRefreshControl } from '../useRefreshControl';
import { ListEnd, loadMore, type PagedSource } from './paged-source';

interface PagedListProps<T> {
  /** A result of `usePages`, or `wholeList(items)`. */
  source: PagedSource<T>;
  keyOf: (item: T) => string;
  renderItem: (item: T) => ReactElement;
  /** Puts items under Today, Yesterday and dates. */
  dayOf?: (item: T) => Day;
  /** Puts items under any other headings. */
  headingOf?: (item: T) => string;
  /** Scrolls with the list, such as summary cards. */
  header?: ReactNode;
  empty: EmptyStateProps;
  /** Given while a search or filter is in force. An empty list then says "No matches". */
  onClearFilters?: () => void;
}

/** The body of a `<Screen body="list">`. */
export function PagedList<T>({
  source,
  keyOf,
  renderItem,
  dayOf,
  headingOf = dayOf && ((item) => dayHeading(dayOf(item), serverToday())),
  header,
  empty,
  onClearFilters,
}: PagedListProps<T>): ReactNode {
  const padding = useContext(BodyPaddingContext);
  const refreshControl = useRefreshControl(() => source.refetch());
  const list = useRef<FlashListRef<T>>(null);
  useScrollToTop(list);

  const headingAbove = (item: T, index: number): string | undefined => {
    const heading = headingOf?.(item);
    const previous = source.items[index - 1];
    return previous !== undefined && headingOf?.(previous) === heading
      ? undefined
      : heading;
  };
  const nothing = onClearFilters ? noMatches(onClearFilters) : empty;
  return (
    <FlashList
      ref={list}
      data={source.items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => {
        const heading = headingAbove(item, index);
        return (
          <Column gap={8} paddingBottom={8}>
            {heading ? (
              <Caption role="heading" aria-level={2} fontFamily="$bold" paddingTop={8}>
                {heading}
              </Caption>
            ) : null}
            {renderItem(item)}
          </Column>
        );
      }}
      contentContainerStyle={padding}
      keyboardShouldPersistTaps="handled"
      // A new first item, such as the booking just saved, has to come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      onEndReached={() => loadMore(source)}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        <Column gap={12} paddingTop={4} paddingBottom={header ? 8 : 0}>
          {header}
        </Column>
      }
      ListFooterComponent={<ListEnd source={source} />}
      ListEmptyComponent={
        source.isPending || (source.error && !source.data) ? (
          <Unavailable query={source} />
        ) : (
          <EmptyState {...nothing} />
        )
      }
    />
  );
}

function noMatches(onClear: () => void): EmptyStateProps {
  return {
    icon: SearchX,
    title: 'No matches',
    message: 'Nothing fits this search and these filters.',
    action: { label: 'Clear filters', kind: 'secondary', onPress: onClear },
  };
}
