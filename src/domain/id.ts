import {v7} from 'uuid';
import * as z from 'zod';

export const idSchema = z.guid();

export const newId = (): string => v7();
