import type {ReactElement} from 'react';
import {Fill} from '../../components/layout';

export const BooksTab = (): ReactElement => <Fill />;
