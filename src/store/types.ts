import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { Services } from '../lib/services';
import type { RecordStore } from '../lib/storage/record-store';
import type { TakeTurn } from '../lib/take-turns';
import type { DataState } from './data-reducer';
import type { SessionState } from './session-slice';

export type RootState = { data: DataState; session: SessionState };
export type Toolkit = Services & { records: RecordStore; inTurn: TakeTurn };
export type AppDispatch = ThunkDispatch<RootState, Toolkit, UnknownAction>;
export type Thunk<T = void> = ThunkAction<T, RootState, Toolkit, UnknownAction>;
