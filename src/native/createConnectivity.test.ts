import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from './createConnectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

describe('createConnectivity', () => {
  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])('maps isConnected %s to isOnline %s', (isConnected, expected) => {
    const listener = jest.fn();
    NetInfo.addEventListener.mockImplementationOnce(emit =>
      emit({ isConnected, isInternetReachable: false }),
    );
    createConnectivity().subscribe(listener);
    expect(listener).toHaveBeenCalledWith(expected);
  });

  it('disables the reachability request', () => {
    createConnectivity();
    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });
});
