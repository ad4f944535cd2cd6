import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import * as z from 'zod';
import {daySchema, localDay, type Day} from '@/domain/calendar';
import {statusChanged} from './statusSlice';

export const backupStateSchema = z.object({
  /** The latest backup that this device made or was restored from. */
  last: z
    .object({
      businessId: z.string(),
      at: z.iso.datetime(),
      /** Set for good once the app's day has been earlier than `at`. */
      misdated: z.boolean().optional(),
    })
    .nullable(),
  /** The latest change that leaves no time in the books, such as a deletion or a new account. */
  editedAt: z.iso.datetime().nullish(),
  /** The day on which the reminder was put off. */
  putOffOn: daySchema.nullable(),
});
type BackupState = z.infer<typeof backupStateSchema>;

const initialState: BackupState = {last: null, putOffOn: null};

export const backupSlice = createSlice({
  name: 'backup',
  initialState,
  reducers: {
    backupNoted(state, {payload}: PayloadAction<BackupState['last']>) {
      state.last = payload;
    },
    editNoted(state, {payload}: PayloadAction<string | null>) {
      state.editedAt = payload;
    },
    reminderPutOff(state, {payload}: PayloadAction<Day>) {
      state.putOffOn = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(statusChanged, ({last}, {payload: {today}}) => {
      if (last && today && localDay(new Date(last.at)) > today) {
        last.misdated = true;
      }
    }),
});

export const {backupNoted, editNoted, reminderPutOff} = backupSlice.actions;
