let suffix = '';

/**
 * One origin can hold several sets of books. Each but the default one keeps its
 * files and token under its own name. Call this before either is used.
 */
export function keepStorageApart(booksName: string): void {
  suffix = booksName === 'books' ? '' : `-${booksName}`;
}

export const ownName = (name: string): string => name + suffix;
