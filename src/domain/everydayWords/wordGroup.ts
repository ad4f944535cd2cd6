import type {TaxCategory} from '../tax';

/**
 * Words that point to the same accounts. All the lists in this folder are
 * model-compiled from common practice; no tax accountant has reviewed them.
 */
export interface WordGroup {
  /**
   * Codes of default accounts, likeliest first. `729|728` is the first of the
   * two that the chart has, and `bank` is every bank account.
   */
  accounts: string;
  /** An account that the user added under one of these names comes before those. */
  addedAs?: string;
  /** Only where the word settles it. */
  tax?: TaxCategory;
  /** A shop, a person or an occasion: it decides only when nothing says what was bought. */
  weak?: true;
  /** What is done to a thing: it beats the thing's own word, as in 修理 パソコン. */
  strong?: true;
  /** Separated by white space, each as `word` or `word:reading`. `_` is a space within a word, and `〜税` any word that ends so. */
  words: string;
}
