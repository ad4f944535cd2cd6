import * as z from 'zod';

/**
 * Rises with every route, field or value that the app comes to send. Version 1
 * has no `GET /version`, and drops the fields that it does not know.
 */
export const API_VERSION = 2;

export const versionSchema = z.object({apiVersion: z.int()});
