import {createSlice} from '@reduxjs/toolkit';

/**
 * The status is one of: loading, slow, readFailed, damaged, newerVersion, ready
 * and writeFailed. It is never stored.
 */
export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState: 'loading',
  reducers: {
    setStorageStatus: (_, {payload: status}) => status,
    reportSlowRead: status => (status === 'loading' ? 'slow' : status),
  },
});

export const {setStorageStatus, reportSlowRead} = storageStatusSlice.actions;

export const selectStorageStatus = state => state.storageStatus;

/** True once the stored state is in memory, so that a change overwrites nothing. */
export const selectIsSavingEnabled = state =>
  state.storageStatus === 'ready' || state.storageStatus === 'writeFailed';
