import NetInfo from '@react-native-community/netinfo';
import defaultConfiguration from '@react-native-community/netinfo/src/internal/defaultConfiguration';
import { createNetwork } from '../../src/services/network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const serverUrl = process.env.TEST_SERVER_URL;

test("the server's health endpoint passes the library's reachability test", async () => {
  createNetwork({ serverUrl });
  const { reachabilityUrl, reachabilityMethod, reachabilityTest } = {
    ...defaultConfiguration,
    ...NetInfo.configure.mock.lastCall[0],
  };
  expect(reachabilityUrl).toBe(`${serverUrl}/api/v1/health`);

  const response = await fetch(reachabilityUrl, { method: reachabilityMethod });

  expect(await reachabilityTest(response)).toBe(true);
});

test.each`
  type          | isConnected | isInternetReachable | expected
  ${'wifi'}     | ${true}     | ${true}             | ${{ isConnected: true, isWifi: true }}
  ${'ethernet'} | ${true}     | ${true}             | ${{ isConnected: true, isWifi: true }}
  ${'cellular'} | ${true}     | ${true}             | ${{ isConnected: true, isWifi: false }}
  ${'unknown'}  | ${null}     | ${null}             | ${{ isConnected: true, isWifi: false }}
  ${'wifi'}     | ${true}     | ${false}            | ${{ isConnected: false, isWifi: true }}
  ${'none'}     | ${false}    | ${false}            | ${{ isConnected: false, isWifi: false }}
`(
  'type $type with isInternetReachable $isInternetReachable gives $expected',
  ({ expected, ...state }) => {
    const listener = jest.fn();
    createNetwork({ serverUrl }).subscribe(listener);
    const [emitState] = NetInfo.addEventListener.mock.lastCall;

    emitState(state);

    expect(listener).toHaveBeenCalledWith(expected);
  },
);

test("subscribe returns the library's unsubscribe function", () => {
  const unsubscribe = jest.fn();
  NetInfo.addEventListener.mockReturnValueOnce(unsubscribe);

  expect(createNetwork({ serverUrl }).subscribe(jest.fn())).toBe(unsubscribe);
});
