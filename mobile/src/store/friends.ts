import type { Friend } from '@padel/contract';
import { useEffect } from 'react';
import { api, itemsOf, mutation, paged, query, type Pages } from './api';

export const friendsApi = api.injectEndpoints({
  endpoints: (build) => ({
    friends: paged(build, 'GET /friends', ['friends', 'matches', 'levels']),
    friendRequests: paged(build, 'GET /friends/requests', ['friends']),
    friendSuggestions: query(build, 'GET /friends/suggestions', ['friends', 'matches']),
    friendsPlaying: query(build, 'GET /friends/playing', ['friends']),
    friendCode: query(build, 'GET /me/friend-code', ['me']),
    friendCodeOwner: query(build, 'GET /friend-codes/:code', ['friends']),
    blockedPlayers: paged(build, 'GET /blocks', ['friends']),
    sendFriendRequest: mutation(build, 'POST /friends/requests', ['friends']),
    acceptFriendRequest: mutation(build, 'POST /friends/requests/:id/accept', ['friends']),
    declineFriendRequest: mutation(build, 'POST /friends/requests/:id/decline', ['friends']),
    cancelFriendRequest: mutation(build, 'DELETE /friends/requests/:id', ['friends']),
    removeFriend: mutation(build, 'DELETE /friends/:userId', ['friends']),
    resetFriendCode: mutation(build, 'POST /me/friend-code', ['me']),
    blockPlayer: mutation(build, 'PUT /blocks/:userId', ['friends']),
    unblockPlayer: mutation(build, 'DELETE /blocks/:userId', ['friends']),
  }),
});

export const {
  useFriendsInfiniteQuery,
  useFriendRequestsInfiniteQuery,
  useFriendSuggestionsQuery,
  useFriendCodeQuery,
  useFriendCodeOwnerQuery,
  useBlockedPlayersInfiniteQuery,
  useSendFriendRequestMutation,
  useAcceptFriendRequestMutation,
  useDeclineFriendRequestMutation,
  useCancelFriendRequestMutation,
  useRemoveFriendMutation,
  useResetFriendCodeMutation,
  useBlockPlayerMutation,
  useUnblockPlayerMutation,
} = friendsApi;

type FriendsQuery = {
  data?: Pages<Friend>;
  currentData?: Pages<Friend>;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
  fetchNextPage: () => unknown;
};

/** Every friend, usual partners first. Offline it is the saved first page. */
export function useFriends(): { friends: Friend[]; query: FriendsQuery } {
  const result = useFriendsInfiniteQuery();
  const { hasNextPage, isFetching, isError, fetchNextPage } = result;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return { friends: itemsOf(result.data), query: result };
}

export function useFriendRequestCount(): number {
  return useFriendRequestsInfiniteQuery().data?.pages[0]?.received ?? 0;
}
