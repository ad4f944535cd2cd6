import type {SlipMark} from '../api/batch';
import {aboutSlip, cleanNote, noteProblem} from '../api/batchRules';
import {refuse} from '../api/errors';
import {byId} from '../memo';
import {Refusal} from '../problem';
import type {SlipNotes} from './slipNotes';

export interface ReturnNotes {
  note: string;
  slipNotes?: SlipNotes;
}

/** The notes as they are stored, once each is found to be on its own slip of the batch. */
export function checkedNotes(
  {note, slipNotes = []}: ReturnNotes,
  slips: readonly SlipMark[],
): ReturnNotes {
  refuse(noteProblem(note));
  const noted = new Set<string>();
  const cleaned = slipNotes.map(({slipId, note: typed}) => {
    const slip = byId(slips).get(slipId);
    if (!slip || noted.has(slipId)) {
      throw new Refusal('api.malformed', {
        detail: `body.slipNotes: ${slipId} is ${slip ? 'repeated' : 'not in this batch'}`,
      });
    }
    noted.add(slipId);
    const wrong = noteProblem(typed);
    if (wrong) {
      throw new Refusal(wrong.code, {...wrong.values, ...aboutSlip(slip)});
    }
    return {slipId, note: cleanNote(typed)};
  });
  return {
    note: cleanNote(note),
    slipNotes: cleaned.length > 0 ? cleaned : undefined,
  };
}
