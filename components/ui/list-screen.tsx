import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import { useCallback, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { mergeClasses } from "./class-names";
import { SearchField, type SearchFieldProps } from "./input";
import { FAB_CLEARANCE, Screen, useRefreshControl, type ScreenProps } from "./screen";
import {
  EmptyState,
  ErrorState,
  NoResultsState,
  SkeletonList,
  type EmptyStateProps,
  type QueryResult,
} from "./states";

interface QueryListProps<Item> {
  query: QueryResult<readonly Item[]>;
  /** While it keeps its identity, a keystroke in `search` renders no row again. */
  renderItem: (item: Item, index: number) => ReactElement;
  getKey: (item: Item) => string;
  empty: EmptyStateProps;
  /** A search box that stays above the list. */
  search?: SearchFieldProps;
  /** Whether a filter other than `search` narrows the list, so that no rows means "No results". */
  isFiltered?: boolean;
  /** Chips or a summary card that scroll with the rows. */
  header?: ReactNode;
  onRefresh?: () => unknown;
  onEndReached?: () => void;
  bottomPadding?: number;
}

/** A virtualized list with its loading, error, empty and no-results states. */
export function QueryList<Item>(props: QueryListProps<Item>): ReactElement {
  const { query, renderItem, search, header, bottomPadding = 20 } = props;
  const refreshControl = useRefreshControl(props.onRefresh);
  const renderRow = useCallback<ListRenderItem<Item>>(
    ({ item, index }) => <View className="px-4 pb-2.5">{renderItem(item, index)}</View>,
    [renderItem],
  );

  const isAloneOnScreen = !header && !search && (query.isError || query.data !== undefined);

  function renderPlaceholder(): ReactElement {
    if (query.isError) return <ErrorState onRetry={() => query.refetch()} />;
    if (query.data === undefined) return <SkeletonList />;
    if (props.isFiltered || search?.value.trim()) return <NoResultsState />;
    return <EmptyState {...props.empty} />;
  }

  return (
    <View className="flex-1">
      {search && (
        <View className="px-4 pb-2 pt-1">
          <SearchField {...search} />
        </View>
      )}
      <FlashList
        data={query.isError ? [] : (query.data ?? [])}
        keyExtractor={props.getKey}
        renderItem={renderRow}
        ListHeaderComponent={header ? <View className="gap-3 px-4 pb-3 pt-1">{header}</View> : null}
        ListEmptyComponent={
          <View className={mergeClasses("px-4", isAloneOnScreen && "pt-20")}>
            {renderPlaceholder()}
          </View>
        }
        contentContainerStyle={{ paddingBottom: bottomPadding }}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onEndReached={props.onEndReached}
      />
    </View>
  );
}

type ListScreenProps<Item> = Omit<QueryListProps<Item>, "bottomPadding"> &
  Omit<ScreenProps, "scroll">;

/** A `Screen` filled by a `QueryList`. `children` is for the screen's sheets. */
export function ListScreen<Item>({ children, ...props }: ListScreenProps<Item>): ReactElement {
  const { title, subtitle, leading, onBack, actions, footer, fab, testID, ...list } = props;
  return (
    <Screen {...{ title, subtitle, leading, onBack, actions, footer, fab, testID }} scroll={false}>
      <QueryList {...list} bottomPadding={fab ? FAB_CLEARANCE : undefined} />
      {children}
    </Screen>
  );
}
