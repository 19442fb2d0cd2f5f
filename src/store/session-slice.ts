import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AdBehaviour } from '../lib/ads/ad-source';
import type { Reconciled } from '../lib/reminders/reconcile';
import type { NotificationAccess } from '../lib/reminders/scheduler';
import { dataLoaded } from './events';

/** What holds only while the app runs. */
export type SessionState = {
  load: 'loading' | 'ready' | 'failed' | 'newer-format';
  /** Moves each minute, so that whatever depends on the time follows it. */
  nowMs: number;
  access: NotificationAccess;
  isPlanChecked: boolean;
  reminders: Reconciled;
  openDialogs: number;
  /** The height of what stands above the tab bar, which a toast must clear. */
  dockHeight: number;
  adBehaviour: AdBehaviour;
};

const initialState: SessionState = {
  load: 'loading',
  nowMs: 0,
  access: 'unknown',
  isPlanChecked: false,
  reminders: { unscheduled: [], isClean: true, nextFireAt: null },
  openDialogs: 0,
  dockHeight: 0,
  adBehaviour: 'answers',
};

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionChanged: (state, { payload }: PayloadAction<Partial<SessionState>>) => ({ ...state, ...payload }),
    appReturned: (state, { payload }: PayloadAction<Pick<SessionState, 'nowMs' | 'access'>>) => ({
      ...state,
      ...payload,
    }),
    dialogsChanged(state, { payload }: PayloadAction<1 | -1>) {
      state.openDialogs += payload;
    },
  },
  extraReducers: (builder) => builder.addCase(dataLoaded, (state) => ({ ...state, load: 'ready' })),
});

export const sessionReducer = slice.reducer;
export const { sessionChanged, appReturned, dialogsChanged } = slice.actions;
