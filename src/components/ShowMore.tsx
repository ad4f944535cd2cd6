import type {ReactElement} from 'react';
import {Banner} from './Banner';
import {Button} from './Button';
import {Column} from './layout';
import type {Attempt} from './useAttempt';

interface Props extends Pick<Attempt, 'error'> {
  busy: boolean;
  title: string;
  onPress(): void;
}

/** The foot of a list that has more to fetch. */
export const ShowMore = ({error, ...button}: Props): ReactElement => (
  <Column>
    {error && <Banner tone="danger" text={error} />}
    <Button kind="clear" {...button} />
  </Column>
);
