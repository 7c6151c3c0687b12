import { api, query } from './api';

export const { useLevelQuery, useLevelChartQuery, useLevelRankingQuery, useLevelFormQuery, useLevelExplanationQuery, useLevelMatchQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      level: query(build, 'GET /me/level', ['levels', 'matches']),
      levelChart: query(build, 'GET /users/:id/level-chart', ['levels', 'friends']),
      levelRanking: query(build, 'GET /me/level-ranking', ['levels', 'friends']),
      levelForm: query(build, 'GET /me/level-form', ['levels', 'friends']),
      levelExplanation: query(build, 'GET /matches/:id/level', ['levels', 'matches']),
      levelMatch: query(build, 'GET /matches/:id', ['matches']),
    }),
  });
