import { api, mutation, query } from './api';

export const {
  useSessionsQuery,
  usePlaySessionQuery,
  useSharedSessionQuery,
  useCreateSessionMutation,
  useChangeSessionMutation,
  useCancelSessionMutation,
  useAnswerSessionMutation,
  useJoinSessionMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    sessions: query(build, 'GET /sessions', ['sessions', 'friends']),
    playSession: query(build, 'GET /sessions/:id', ['sessions', 'friends']),
    sharedSession: query(build, 'GET /session-codes/:code', ['sessions']),
    createSession: mutation(build, 'POST /sessions', ['sessions']),
    changeSession: mutation(build, 'PATCH /sessions/:id', ['sessions']),
    cancelSession: mutation(build, 'POST /sessions/:id/cancel', ['sessions']),
    answerSession: mutation(build, 'PUT /sessions/:id/response', ['sessions']),
    joinSession: mutation(build, 'POST /session-codes/:code/join', ['sessions']),
  }),
});
