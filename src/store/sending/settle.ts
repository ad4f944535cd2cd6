import type {Books, Change} from '@/domain/books';
import {applyAnswer} from '@/domain/sending/queue';
import type {Round} from './round';

/**
 * Ends a batch whose POST may have arrived, or may yet. The server either has
 * it, and then it stands, or refuses its id from now on, and then `otherwise` applies.
 */
export async function settle(
  {api, commit}: Round,
  id: string,
  otherwise: (books: Books) => Change,
): Promise<{arrived: boolean}> {
  const summary = await api.cancelBatch(id);
  await commit(summary ? books => applyAnswer(books, summary) : otherwise);
  return {arrived: !!summary};
}
