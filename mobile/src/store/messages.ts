import { api, mutation, paged, query } from './api';

export const { useThreadsInfiniteQuery, useUnreadMessagesQuery, usePartnerQuery, useMessagesInfiniteQuery, useReadMessagesMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      threads: paged(build, 'GET /threads', ['messages', 'friends']),
      unreadMessages: query(build, 'GET /threads/unread', ['messages', 'friends']),
      partner: query(build, 'GET /users/:id/thread', ['friends', 'matchmaking']),
      messages: paged(build, 'GET /users/:id/messages', ['messages', 'friends', 'sessions']),
      readMessages: mutation(build, 'POST /users/:id/messages/read', ['messages']),
    }),
  });
