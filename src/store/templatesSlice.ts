import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import * as z from 'zod';
import {templateSchema, type Template} from '@/domain/guided/template';

/** Only a cache: one that cannot be read is dropped, and must not keep the books shut. */
export const cachedTemplatesSchema = z
  .object({items: z.array(templateSchema)})
  .catch({items: []});

const initialState: z.infer<typeof cachedTemplatesSchema> = {items: []};

export const templatesSlice = createSlice({
  name: 'templates',
  initialState,
  reducers: {
    templatesRead: (_cache, {payload}: PayloadAction<Template[]>) => ({
      items: payload,
    }),
  },
});

export const {templatesRead} = templatesSlice.actions;
