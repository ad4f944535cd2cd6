import {compose as composeText} from '@/domain/guided/compose';
import type {Kind} from './kind';

export const compose: Kind<{
  rows: {
    pattern: string;
    answers: string[];
    text: string;
    truncated: boolean;
  }[];
}> = ({rows}, check) =>
  rows.forEach(row => {
    const {text, truncated} = composeText(row.pattern, row.answers);
    check(
      `"${row.pattern}" with ${JSON.stringify(row.answers)}`,
      {text, truncated},
      {text: row.text, truncated: row.truncated},
    );
  });
