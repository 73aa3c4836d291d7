import { SearchX } from '@icons/SearchX';
import { t } from '@lorrybook/domain/language/translate';
import { type Day, dayHeading } from '@lorrybook/domain/time';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useContext, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { serverToday } from '@/api/clock';
import { WatchingContext } from '@/api/watching';
import { useIsDesk } from '@/theme/desk';
import { SPACE } from '@/theme/scale';
import { LevelContext } from '../Card';
import { BodyPaddingContext } from '../frame';
import { Column } from '../layout';
import { Resting } from '../Resting';
import { EmptyState, type EmptyStateProps, LoadingCards, Unavailable } from '../states';
import { Caption } from '../text';
import { useRefreshControl } from '../useRefreshControl';
import { headingAbove, type Line, linesOf } from './lines';
import { ListEnd, loadMore, type PagedSource } from './paged-source';
import { useDrawAhead } from './useDrawAhead';
import { useLiveCell } from './useLiveCell';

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
  /** What the list belongs to: beside it at a desk, and above its header on a phone. */
  aside?: ReactNode;
  /** Cards to a line at a desk. One suits cards that use the width themselves. */
  deskColumns?: 1 | 2;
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
  aside,
  deskColumns = 2,
  empty,
  onClearFilters,
}: PagedListProps<T>): ReactNode {
  const { paddingHorizontal: gutter, paddingBottom } = useContext(BodyPaddingContext);
  const refreshControl = useRefreshControl(() => source.refetch());
  const list = useRef<FlashListRef<Line<T>>>(null);
  useScrollToTop(list);
  const watching = useContext(WatchingContext);
  const drawAhead = useDrawAhead();

  const desk = useIsDesk();
  const beside = desk && Boolean(aside);
  const across = desk && !beside ? deskColumns : 1;
  const lines = linesOf(source.items, across, headingOf);
  const Cell = useLiveCell(lines.length);
  const nothing = onClearFilters ? noMatches(onClearFilters) : empty;
  return (
    <View style={styles.panes}>
      {beside && (
        <ScrollView
          style={styles.pane}
          contentContainerStyle={{
            gap: SPACE.apart,
            paddingTop: SPACE.tight,
            paddingBottom,
            paddingLeft: gutter,
            paddingRight: SPACE.gutter / 2,
          }}
        >
          {aside}
        </ScrollView>
      )}
      <Resting resting={!watching}>
        <FlashList
          style={styles.pane}
          ref={list}
          data={lines}
          CellRendererComponent={Cell}
          keyExtractor={({ items }) => keyOf(items[0])}
          renderItem={({ item: line }) => {
            const { items } = line;
            const heading = headingAbove(line, headingOf);
            return (
              <Column gap="$near" paddingBottom="$near">
                {heading ? (
                  <Caption
                    role="heading"
                    aria-level={2}
                    fontFamily="$bold"
                    paddingTop="$near"
                  >
                    {heading}
                  </Caption>
                ) : null}
                {across === 1 ? (
                  renderItem(items[0])
                ) : (
                  <Pair
                    left={renderItem(items[0])}
                    right={items[1] && renderItem(items[1])}
                  />
                )}
              </Column>
            );
          }}
          contentContainerStyle={{
            paddingBottom,
            paddingRight: gutter,
            paddingLeft: beside ? SPACE.gutter / 2 : gutter,
          }}
          keyboardShouldPersistTaps="handled"
          // A new first item, such as the booking just saved, has to come into view.
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={refreshControl}
          {...drawAhead}
          onCommitLayoutEffect={() =>
            source.onTopRow?.(lines[list.current?.getFirstVisibleIndex() ?? 0]?.items[0])
          }
          onEndReached={() => loadMore(source)}
          onEndReachedThreshold={1}
          ListHeaderComponent={
            <Column
              gap="$apart"
              paddingTop="$tight"
              paddingBottom={header || (aside && !beside) ? '$near' : 0}
            >
              {!beside && aside}
              {header}
            </Column>
          }
          ListFooterComponent={<ListEnd source={source} />}
          ListEmptyComponent={
            source.isPending || (source.error && !source.data) ? (
              <Unavailable query={source} loading={<LoadingCards />} />
            ) : (
              <EmptyState {...nothing} />
            )
          }
        />
      </Resting>
    </View>
  );
}

function Pair({ left, right }: { left: ReactNode; right: ReactNode }): ReactNode {
  return (
    <LevelContext value>
      <View style={styles.pair}>
        <View style={styles.pane}>{left}</View>
        <View style={styles.pane}>{right}</View>
      </View>
    </LevelContext>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pair: { flexDirection: 'row', gap: SPACE.near },
  pane: { flex: 1 },
});

function noMatches(onClear: () => void): EmptyStateProps {
  return {
    icon: SearchX,
    title: t('No matches'),
    message: 'Nothing fits this search and these filters.',
    action: { label: 'Clear filters', kind: 'secondary', onPress: onClear },
  };
}
