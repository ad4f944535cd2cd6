import {templateLookup} from '@/domain/guided/lookup';
import type {Template} from '@/domain/guided/template';
import type {Sides} from '@/domain/slips/rules';
import {useAppSelector} from '@/store/hooks';
import {selectTemplates} from '@/store/templates';

/** A stable look-up of the templates for either account of a line. None unless linked. */
export const useTemplatesFor = (): ((line: Sides) => readonly Template[]) =>
  templateLookup(useAppSelector(selectTemplates));
