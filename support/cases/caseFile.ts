import {readFileSync} from 'node:fs';
import * as z from 'zod';
import {detailOf} from '@/domain/problem';

const MOST_FAULTS_SHOWN = 10;

/** UTF-8, with or without a byte-order mark. Another encoding is refused, not garbled. */
export const readCaseFile = (file: string) =>
  JSON.parse(
    new TextDecoder('utf-8', {fatal: true}).decode(readFileSync(file)),
  );

/** Why a case file cannot be used, with the place of each wrong field. */
export const faultOf = (error: unknown): string =>
  error instanceof z.ZodError
    ? z.prettifyError({issues: error.issues.slice(0, MOST_FAULTS_SHOWN)})
    : detailOf(error);
