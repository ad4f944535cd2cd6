import type {Publication} from '@/domain/api/firm';
import {
  checkFirmPhrases,
  phraseLines,
  phrasesFromLines,
  phrasesOfAccount,
} from '@/domain/guided/firmPhrases';
import {
  besideEdited,
  missingStarters,
  starterId,
  type Starter,
  type StarterUpgrade,
} from '@/domain/guided/starters';
import {sameTemplateContent, type Template} from '@/domain/guided/template';
import {
  templateFromDraft,
  type TemplateDraft,
} from '@/domain/guided/templateDraft';
import {Refusal} from '@/domain/problem';
import type {FirmApi} from '@/services/firmApi/firmApi';

const isConflict = (error: unknown): boolean =>
  error instanceof Refusal && error.code === 'api.templateConflict';

/** By template id: what this device sent and heard no answer to. Any of it may have been published. */
const unconfirmed = new Map<string, Publication[]>();

const isOwn = (template: Template): boolean =>
  (unconfirmed.get(template.id) ?? []).some(
    sent =>
      sent.baseVersion + 1 === template.version &&
      sameTemplateContent(sent, template),
  );

const publishedNow = async (api: FirmApi, id: string) =>
  (await api.templates()).find(each => each.id === id);

/** In a conflict `theirs` is what is published now, or absent once withdrawn. */
export type Outcome = {published: Template} | {theirs: Template | undefined};

/** A version whose reply was lost is the user's own, so the draft follows it without a question. */
export async function publishDraft(
  api: FirmApi,
  draft: TemplateDraft,
): Promise<Outcome> {
  const {id, baseVersion} = draft;
  const publication = {...templateFromDraft(draft), id, baseVersion};
  try {
    const published = await api.publishTemplate(publication);
    unconfirmed.delete(id);
    return {published};
  } catch (error) {
    if (!isConflict(error)) {
      unconfirmed.set(id, [...(unconfirmed.get(id) ?? []), publication]);
      throw error;
    }
  }
  const theirs = await publishedNow(api, id);
  return theirs && theirs.version > baseVersion && isOwn(theirs)
    ? publishDraft(api, {...draft, baseVersion: theirs.version})
    : {theirs};
}

/** Also withdraws a later version that is the user's own, whose reply was lost. */
export async function withdrawTemplate(
  api: FirmApi,
  {id, version}: Template,
): Promise<void> {
  const latest = unconfirmed.has(id) && (await publishedNow(api, id));
  const own = latest && isOwn(latest);
  await api.withdrawTemplate(id, own ? latest.version : version);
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

/**
 * Replaces a starter that the firm has not edited, and adds the new version
 * beside one that it has. An edit made meanwhile stays, and gives false.
 */
export async function upgradeStarter(
  api: FirmApi,
  {starter, template, edited}: StarterUpgrade,
): Promise<boolean> {
  if (edited) {
    await adopt(api, besideEdited(starter));
    return true;
  }
  const {id, version: baseVersion} = template;
  try {
    await api.publishTemplate({...starter.content, id, baseVersion});
    return true;
  } catch (error) {
    if (!isConflict(error)) {
      throw error;
    }
    return false;
  }
}

/**
 * Replaces one account's phrases, and leaves the rest as the server has them.
 * `known` lists the texts that this account may have there without a colleague
 * having changed it: what the editor opened on, and what it has sent since.
 */
export async function publishPhraseLines(
  api: FirmApi,
  accountId: string | null,
  typed: string,
  known: Set<string>,
): Promise<void> {
  const own = phrasesFromLines(typed, accountId);
  const {version, phrases: stored} = await api.firmPhrases();
  const others = stored.filter(phrase => phrase.accountId !== accountId);
  const phrases = [...others, ...own];
  checkFirmPhrases(phrases);
  const theirs = phraseLines(phrasesOfAccount(stored, accountId));
  if (!known.has(theirs)) {
    // The user has now been told, so publishing again replaces them.
    known.add(theirs);
    throw new Refusal('guided.phrasesChanged', {theirs: theirs.slice(0, 400)});
  }
  known.add(phraseLines(own));
  try {
    await api.publishPhrases({baseVersion: version, phrases});
  } catch (error) {
    if (!isConflict(error)) {
      throw error;
    }
    await publishPhraseLines(api, accountId, typed, known);
  }
}
