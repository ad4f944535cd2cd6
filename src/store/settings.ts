import type {OpeningBalance} from '@/domain/business';
import {without} from '@/domain/memo';
import type {Phrase} from '@/domain/phrases';
import {changeBusiness, type BusinessDetails} from '@/domain/settings/business';
import {withOpeningBalance} from '@/domain/settings/openingBalances';
import {putPhrase, reinstatePhrase} from '@/domain/settings/phraseEditing';
import {edit} from './edit';
import type {Thunk} from './state';

export const saveBusiness = (details: BusinessDetails) =>
  edit(books => ({business: changeBusiness(books, details)}));

export const saveOpeningBalance = (
  place: Omit<OpeningBalance, 'amount'>,
  typed: string,
) =>
  edit(books => ({
    openingBalances: withOpeningBalance(books, place, typed),
  }));

export const savePhrase = (phrase: Phrase) =>
  edit(books => ({phrases: putPhrase(books.phrases, phrase)}));

/** Resolves to the way to undo it. */
export const deletePhrase =
  (phrase: Phrase): Thunk<Promise<() => Promise<unknown>>> =>
  async dispatch => {
    let at = 0;
    await dispatch(
      edit(({phrases}) => {
        at = phrases.findIndex(other => other.id === phrase.id);
        return {phrases: without(phrases, phrase.id)};
      }),
    );
    return () =>
      dispatch(
        edit(({phrases}) => ({
          phrases: reinstatePhrase(phrases, phrase, Math.max(at, 0)),
        })),
      );
  };
