import type {Day} from '@/domain/calendar';
import type {Seed} from '~/support/books/plant';

/** What the page is told at /preview.json. */
export interface PreviewConfig {
  storageName: string;
  suggestedServer?: string;
  /** The day that the app takes for today. */
  today?: Day;
  seed?: Seed;
}
