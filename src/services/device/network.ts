import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import type {Network} from './types';

// By default NetInfo probes a Google address.
NetInfo.configure({reachabilityShouldRun: () => false});

/** An unknown state counts as connected, so that a request gets its chance. */
const connected = (state: NetInfoState) => state.isConnected !== false;

export const network: Network = {
  isConnected: async () => connected(await NetInfo.fetch()),
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(connected(state))),
};
