import type { RouteKey, RouteReply, Topic } from '@padel/contract';
import { createAction } from '@reduxjs/toolkit';
import {
  createApi,
  type BaseQueryFn,
  type EndpointBuilder,
  type InfiniteQueryDefinition,
  type MutationDefinition,
  type QueryDefinition,
  type RootState,
} from '@reduxjs/toolkit/query/react';
import { request, toApiError, type ApiError, type InputOf } from '@/lib/http';

type Call = { key: RouteKey; input: unknown };
type Base = BaseQueryFn<Call, unknown, ApiError>;
type Build = EndpointBuilder<Base, Topic, 'api'>;
type Cursor = string | null;
type Page<Item> = { items: Item[]; nextCursor: Cursor };
type ApiState = RootState<Record<never, never>, Topic, 'api'>['api'];

export type Pages<Item> = { pages: readonly { items: readonly Item[] }[] };

/** Puts saved query results back into the cache. */
export const queriesRestored = createAction<ApiState['queries']>('cache/restored');

const baseQuery: Base = ({ key, input }, { signal }) =>
  request(key, input as InputOf<RouteKey>, { signal }).then(
    (data) => ({ data }),
    (error: unknown) => ({ error: toApiError(error) }),
  );

/** Features add their endpoints with `api.injectEndpoints` and the three helpers below. */
export const api = createApi({
  baseQuery,
  tagTypes: [] as Topic[],
  endpoints: () => ({}),
  // A screen shows what it had at once, and asks again behind it.
  keepUnusedDataFor: 3600,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  extractRehydrationInfo: (action) =>
    queriesRestored.match(action) ? ({ queries: action.payload, mutations: {}, provided: { tags: {}, keys: {} } } as ApiState) : undefined,
});

function declared(topics: Topic[]): Topic[] {
  api.enhanceEndpoints({ addTagTypes: topics });
  return topics;
}

/** Reads a route, and reads it again whenever one of its topics changes. */
export function query<Key extends RouteKey>(
  build: Build,
  key: Key,
  topics: Topic[] = [],
): QueryDefinition<InputOf<Key>, Base, Topic, RouteReply<Key>, 'api'> {
  return build.query<RouteReply<Key>, InputOf<Key>>({ query: (input: unknown) => ({ key, input }), providesTags: declared(topics) });
}

/** Reads a list page by page. Its hook is named `use…InfiniteQuery`. */
export function paged<Key extends RouteKey>(
  build: Build,
  key: Key,
  topics: Topic[] = [],
): InfiniteQueryDefinition<InputOf<Key>, Cursor, Base, Topic, RouteReply<Key>, 'api'> {
  return build.infiniteQuery<RouteReply<Key>, InputOf<Key>, Cursor>({
    infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => (page as Page<unknown>).nextCursor },
    query: ({ queryArg, pageParam }: { queryArg: unknown; pageParam: Cursor }) => {
      const input = (queryArg ?? {}) as { query?: object };
      return { key, input: { ...input, query: { ...input.query, cursor: pageParam ?? undefined } } };
    },
    providesTags: declared(topics),
  });
}

/** Calls a route that changes these topics. A refusal refreshes them too, since it often means that the screen was stale. */
export function mutation<Key extends RouteKey>(
  build: Build,
  key: Key,
  topics: Topic[] = [],
): MutationDefinition<InputOf<Key>, Base, Topic, RouteReply<Key>, 'api'> {
  const changed = declared(topics);
  return build.mutation<RouteReply<Key>, InputOf<Key>>({
    query: (input: unknown) => ({ key, input }),
    invalidatesTags: (_reply: unknown, error: ApiError | undefined) => (error?.status === 0 ? [] : changed),
  });
}

export function itemsOf<Item>(data: Pages<Item> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** The action that refreshes everything on these topics. */
export function topicsChanged(topics: Topic[]): ReturnType<typeof api.util.invalidateTags> {
  return api.util.invalidateTags(declared(topics));
}
