import {readFileSync} from 'node:fs';
import {request} from 'node:http';
import {fileURLToPath} from 'node:url';
import {DeviceEventEmitter, Platform} from 'react-native';

/** `hold` is asked about each request, and one that it keeps gets no answer until `dropAll`. */
export const radio = {
  connected: true,
  hold: (_method, _url) => false,
  held: [],
};

const running = new Map();
const emit = (event, ...values) => DeviceEventEmitter.emit(event, values);

function finish(id, error) {
  if (running.delete(id)) {
    emit('didCompleteNetworkResponse', id, error, false);
  }
}

/** As the system does to an app that it suspends. */
export function dropAll() {
  radio.held = [];
  [...running.keys()].forEach(id =>
    finish(id, 'The network connection was lost.'),
  );
}

function send(
  id,
  {method, url, headers, data, responseType, incrementalUpdates},
) {
  running.set(id, null);
  if (!radio.connected) {
    setImmediate(() =>
      finish(id, 'The Internet connection appears to be offline.'),
    );
    return;
  }
  if (radio.hold(method, url)) {
    radio.held.push(url);
    return;
  }
  const body = data.uri
    ? readFileSync(fileURLToPath(data.uri))
    : Buffer.from(
        data.base64 ?? data.string ?? '',
        data.base64 ? 'base64' : 'utf8',
      );
  const call = request(url, {method, headers, agent: false}, async response => {
    const bytes = Buffer.concat(await response.toArray());
    if (running.has(id)) {
      emit('didSendNetworkData', id, body.length, body.length);
      emit(
        'didReceiveNetworkResponse',
        id,
        response.statusCode,
        response.headers,
        url,
      );
      if (incrementalUpdates && responseType === 'text') {
        emit(
          'didReceiveNetworkIncrementalData',
          id,
          bytes.toString(),
          bytes.length,
          bytes.length,
        );
      } else {
        emit(
          'didReceiveNetworkData',
          id,
          bytes.toString(responseType === 'base64' ? 'base64' : 'utf8'),
        );
      }
      finish(id, null);
    }
  });
  call.on('error', error => finish(id, error.message)).end(body);
  running.set(id, call);
}

let lastId = 0;

/** What lies under React Native's XMLHttpRequest: RCTNetworking.mm and NetworkingModule.kt, on loopback. */
export const Networking = {
  sendRequest(...args) {
    if (Platform.OS === 'ios') {
      const [query, onId] = args;
      onId(++lastId);
      send(lastId, query);
    } else {
      const [method, url, id, pairs, data, responseType, incrementalUpdates] =
        args;
      const headers = Object.fromEntries(pairs);
      send(id, {method, url, headers, data, responseType, incrementalUpdates});
    }
  },
  abortRequest(id) {
    running.get(id)?.destroy();
    running.delete(id);
  },
  addListener() {},
  removeListeners() {},
};
