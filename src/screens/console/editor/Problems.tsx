import type {ReactElement} from 'react';
import {ErrorText} from '@/components/Field';

export const Problems = ({of}: {of: readonly string[]}): ReactElement => (
  <>
    {of.map(text => (
      <ErrorText key={text}>{text}</ErrorText>
    ))}
  </>
);
