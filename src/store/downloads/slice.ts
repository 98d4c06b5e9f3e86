import {
  createEntityAdapter,
  createSlice,
  type EntityState,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { DownloadTask } from '@/types/download';

import { mediaFilesMoved, mediaFilesRemoved } from '../library/slice';

type NotificationPermission = 'unrequested' | 'granted' | 'denied';

/** ids lists the tasks oldest first. A task and its media file have the same id. */
interface DownloadsState extends EntityState<DownloadTask, string> {
  notificationPermission: NotificationPermission;
}

type TaskUpdate = Pick<DownloadTask, 'id'> & Partial<DownloadTask>;

export const taskAdapter = createEntityAdapter<DownloadTask>();

const initialState: DownloadsState = taskAdapter.getInitialState({
  notificationPermission: 'unrequested',
});

const downloadsSlice = createSlice({
  name: 'downloads',
  initialState,
  reducers: {
    taskAdded: taskAdapter.addOne,
    tasksRemoved: taskAdapter.removeMany,
    tasksUpdated(state, action: PayloadAction<TaskUpdate[]>) {
      taskAdapter.updateMany(
        state,
        action.payload.map(({ id, ...changes }) => ({ id, changes })),
      );
    },
    notificationPermissionRead(
      state,
      { payload }: PayloadAction<{ isGranted: boolean }>,
    ) {
      state.notificationPermission = payload.isGranted ? 'granted' : 'denied';
    },
  },
  extraReducers: builder =>
    builder
      .addCase(mediaFilesRemoved, taskAdapter.removeMany)
      .addCase(mediaFilesMoved, (state, { payload }) => {
        if (payload.locked) {
          taskAdapter.removeMany(state, payload.ids);
        }
      }),
});

export const {
  taskAdded,
  tasksRemoved,
  tasksUpdated,
  notificationPermissionRead,
} = downloadsSlice.actions;
export const downloadsReducer = downloadsSlice.reducer;
