import { forgetPush } from '@/lib/push';
import { api, mutation, paged, query } from './api';
import { listeners } from './listeners';
import { signedOut } from './session';

export const { useNotificationsInfiniteQuery, useUnreadNotificationsQuery, useReadNotificationMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    notifications: paged(build, 'GET /notifications', ['notifications']),
    unreadNotifications: query(build, 'GET /notifications/unread', ['notifications']),
    readNotification: mutation(build, 'POST /notifications/:id/read', ['notifications']),
  }),
});

listeners.startListening({ actionCreator: signedOut, effect: forgetPush });
