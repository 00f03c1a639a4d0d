import {once} from 'node:events';
import http from 'node:http';
import NetInfo from '@react-native-community/netinfo';
import {checkForUpdate} from '../../logic/updates/checkForUpdate';
import network from '../../services/network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const OFFLINE = {status: 'offline'};
const [netInfoConfiguration] = NetInfo.configure.mock.lastCall;
let server;
let url;

beforeEach(async () => {
  jest.useRealTimers();
  NetInfo.fetch.mockResolvedValue({isConnected: true});
  server = http.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  url = `http://127.0.0.1:${server.address().port}/version.json`;
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

function serveReply(body, statusCode = 200) {
  const handleRequest = jest.fn((request, response) => {
    response.writeHead(statusCode).end(body);
  });
  server.on('request', handleRequest);
  return handleRequest;
}

function runCheck(overrides) {
  return checkForUpdate({
    network,
    url,
    installedVersion: '1.9.0',
    ...overrides,
  });
}

test.each([
  ['1.10.0', 'newer'],
  ['2', 'newer'],
  ['1.9', 'current'],
  ['1.8.12', 'current'],
])('with 1.9.0 installed, %s gives %s', async (latest, status) => {
  serveReply(JSON.stringify({latest, notes: 'תיקונים'}));

  expect(await runCheck()).toEqual({status, version: latest, notes: 'תיקונים'});
});

test('sends no request while the device is offline', async () => {
  const handleRequest = serveReply('{"latest":"2.0.0"}');
  NetInfo.fetch.mockResolvedValue({isConnected: false});

  expect(await runCheck()).toEqual(OFFLINE);
  expect(handleRequest).not.toHaveBeenCalled();
});

test('treats a refused connection as offline', async () => {
  await once(server.close(), 'close');

  expect(await runCheck()).toEqual(OFFLINE);
});

test.each([404, 500])('treats status %i as offline', async statusCode => {
  serveReply('{"latest":"2.0.0"}', statusCode);

  expect(await runCheck()).toEqual(OFFLINE);
});

test.each([
  '<html>Wi-Fi login</html>',
  '{"latest":"2.0',
  'null',
  '{"latest":2}',
  '{"latest":"soon"}',
  '{"latest":"2.0.0","notes":{}}',
])('treats the reply %s as offline', async body => {
  serveReply(body);

  expect(await runCheck()).toEqual(OFFLINE);
});

test('abandons a server that does not answer at 8 seconds', async () => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  const handleResult = jest.fn();
  const check = runCheck().then(handleResult);
  await once(server, 'request');

  await jest.advanceTimersByTimeAsync(7999);
  expect(handleResult).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  await check;

  expect(handleResult).toHaveBeenCalledWith(OFFLINE);
});

test("disables NetInfo's own reachability requests", () => {
  expect(netInfoConfiguration.reachabilityShouldRun()).toBe(false);
});
