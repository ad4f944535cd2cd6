import type {Template} from '../../domain/guided/template';
import type {Sides} from '../../domain/slips/rules';

const none = (): Template[] => [];

/** A stable look-up of the templates for either account of a line. None unless linked. */
export const useTemplatesFor = (): ((line: Sides) => readonly Template[]) =>
  none;
