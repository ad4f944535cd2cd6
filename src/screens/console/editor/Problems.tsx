import type {ReactElement} from 'react';
import {ErrorText} from '@/components/Field';
import type {Problem} from '@/domain/problem';
import {useWords} from '@/i18n/useWords';

export function Problems({of}: {of: readonly Problem[]}): ReactElement {
  const {explain} = useWords();
  return (
    <>
      {of.map(explain).map(text => (
        <ErrorText key={text}>{text}</ErrorText>
      ))}
    </>
  );
}
