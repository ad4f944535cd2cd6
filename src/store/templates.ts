import {createSelector} from '@reduxjs/toolkit';
import type {FirmPhrase} from '@/domain/guided/firmPhrases';
import {refusalIn, type Round} from './sending/round';
import type {State, Thunk} from './state';
import {phrasesRead, templatesRead} from './templatesSlice';

function linkedFirmId({books}: State): string | null {
  return books?.business.linkStatus === 'linked' ? books.business.firmId : null;
}

/** The cached templates of the firm that these books are linked to, and of no other. */
export const selectTemplates = createSelector(
  [(state: State) => state.templates.items, linkedFirmId],
  (items, firmId) => items.filter(template => template.firmId === firmId),
);

const NO_PHRASES: readonly FirmPhrase[] = [];

/** That firm's cached phrases. */
export function selectFirmPhrases(state: State): readonly FirmPhrase[] {
  const cached = state.templates.phrases;
  return cached?.firmId === linkedFirmId(state) ? cached.phrases : NO_PHRASES;
}

/** A step of each round with the server, for the templates and the phrases. A refusal leaves the cache, and lets the round go on. */
export const refreshTemplates =
  ({api}: Round): Thunk =>
  async (dispatch, getState) => {
    if (!linkedFirmId(getState())) {
      return;
    }
    const differs = (read: unknown, cached: unknown) =>
      JSON.stringify(read) !== JSON.stringify(cached);
    try {
      const templates = await api.templates();
      if (differs(templates, getState().templates.items)) {
        dispatch(templatesRead(templates));
      }
      const phrases = await api.firmPhrases();
      if (differs(phrases, getState().templates.phrases)) {
        dispatch(phrasesRead(phrases));
      }
    } catch (error) {
      refusalIn(error);
    }
  };
