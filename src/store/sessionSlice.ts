import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import * as z from 'zod';
import {profileSchema, type Profile} from '@/domain/api/auth';

/** The address and email outlive a sign-out, to fill the form. The token is in the keychain. */
export const storedSessionSchema = z.object({
  address: z.string(),
  email: z.string(),
  profile: profileSchema.nullable(),
  /** `DEVICE_MARK` has been written. Unlike that file, this goes into the system's backup. */
  deviceMarked: z.boolean().optional(),
});
export type StoredSession = z.infer<typeof storedSessionSchema>;

const initialState: StoredSession = {address: '', email: '', profile: null};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (
      {deviceMarked},
      {payload}: PayloadAction<{address: string; profile: Profile}>,
    ) => ({...payload, email: payload.profile.email, deviceMarked}),
    profileRead(session, {payload}: PayloadAction<Profile>) {
      if (session.profile?.userId === payload.userId) {
        session.profile = payload;
      }
    },
    deviceWasMarked(session) {
      session.deviceMarked = true;
    },
    signedOut(session) {
      session.profile = null;
    },
    /** Staff keep their role, so the console and what they typed stay under the sign-in form. */
    sessionExpired(session) {
      if (session.profile?.role !== 'firmStaff') {
        session.profile = null;
      }
    },
  },
});

export const {
  signedIn,
  profileRead,
  deviceWasMarked,
  signedOut,
  sessionExpired,
} = sessionSlice.actions;
