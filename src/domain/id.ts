import {v7} from 'uuid';
import * as z from 'zod';

export const idSchema = z.guid();

/**
 * Version 7 starts with the time, so new rows go at the end of the server's
 * indexes. Only an id's end is random: never shorten one to its start.
 */
export const newId = (): string => v7();
