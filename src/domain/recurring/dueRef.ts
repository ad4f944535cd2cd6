import * as z from 'zod';
import {monthSchema} from '../calendar';
import {idSchema} from '../id';

/** One period of one recurring slip. A slip that is made from its card carries this. */
export const dueRefSchema = z.object({
  recurringId: idSchema,
  month: monthSchema,
});
