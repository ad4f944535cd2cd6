import type {ReactElement} from 'react';
import {Fill} from '../../components/layout';

export const SignInScreen = (): ReactElement => <Fill />;
