import {
  missingStarters,
  starterId,
  type Starter,
} from '@/domain/guided/starters';
import type {Template} from '@/domain/guided/template';
import {
  templateFromDraft,
  type TemplateDraft,
} from '@/domain/guided/templateDraft';
import {Refusal} from '@/domain/problem';
import type {FirmApi} from '@/services/firmApi/firmApi';

const isConflict = (error: unknown): boolean =>
  error instanceof Refusal && error.code === 'api.templateConflict';

/** In a conflict `theirs` is what is published now, or absent once withdrawn. */
export type Outcome = {published: Template} | {theirs: Template | undefined};

export async function publishDraft(
  api: FirmApi,
  draft: TemplateDraft,
): Promise<Outcome> {
  const {id, baseVersion} = draft;
  try {
    const publication = {...templateFromDraft(draft), id, baseVersion};
    return {published: await api.publishTemplate(publication)};
  } catch (error) {
    if (!isConflict(error)) {
      throw error;
    }
    return {theirs: (await api.templates()).find(each => each.id === id)};
  }
}

/** Each withdrawal of a starter spends one. */
const GENERATIONS = 100;

async function adopt(
  api: FirmApi,
  starter: Starter,
  generation = 0,
): Promise<void> {
  const id = starterId(starter, generation);
  try {
    await api.publishTemplate({...starter.content, id, baseVersion: 0});
  } catch (error) {
    if (!isConflict(error) || generation === GENERATIONS) {
      throw error;
    }
    await adopt(api, starter, generation + 1);
  }
}

/** Publishes the starters that the firm lacks, and gives their number. Safe to repeat. */
export async function adoptStarters(api: FirmApi): Promise<number> {
  const missing = missingStarters(await api.templates());
  for (const starter of missing) {
    await adopt(api, starter);
  }
  return missing.length;
}
