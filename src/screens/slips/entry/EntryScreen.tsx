import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Fill} from '../../../components/layout';
import type {EntryParams} from './params';

export const EntryScreen = (
  _props: StaticScreenProps<EntryParams>,
): ReactElement => <Fill />;
