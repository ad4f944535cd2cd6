import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import * as z from 'zod';
import {firmPhrasesSchema, type FirmPhrases} from '@/domain/guided/firmPhrases';
import {templateSchema, type Template} from '@/domain/guided/template';

/** Only a cache: one that cannot be read is dropped, and must not keep the books shut. */
export const cachedTemplatesSchema = z
  .object({
    items: z.array(templateSchema),
    phrases: firmPhrasesSchema.optional(),
  })
  .catch({items: []});

const initialState: z.infer<typeof cachedTemplatesSchema> = {items: []};

export const templatesSlice = createSlice({
  name: 'templates',
  initialState,
  reducers: {
    templatesRead: (cache, {payload}: PayloadAction<Template[]>) => ({
      ...cache,
      items: payload,
    }),
    phrasesRead: (cache, {payload}: PayloadAction<FirmPhrases>) => ({
      ...cache,
      phrases: payload,
    }),
  },
});

export const {templatesRead, phrasesRead} = templatesSlice.actions;
