import { Platform } from 'react-native';
import { checkMultiple, requestMultiple } from 'react-native-permissions';
import { phonePermissions } from './phonePermissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

test.each([
  ['ios', '18.0', ['ios.permission.BLUETOOTH']],
  [
    'android',
    31,
    [
      'android.permission.BLUETOOTH_SCAN',
      'android.permission.BLUETOOTH_CONNECT',
    ],
  ],
  ['android', 30, ['android.permission.ACCESS_FINE_LOCATION']],
])('%s %s asks for %j', async (os, version, permissions) => {
  Platform.OS = os;
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  await phonePermissions.request();
  expect(requestMultiple).toHaveBeenLastCalledWith(permissions);
});

test.each([
  ['denied', 'unasked', 'denied'],
  ['blocked', 'denied', 'denied'],
  ['unavailable', 'granted', 'granted'],
])(
  '"%s" from the system is %s on a check and %s on a request',
  async (status, checked, requested) => {
    checkMultiple.mockResolvedValueOnce({ scan: 'granted', connect: status });
    requestMultiple.mockResolvedValueOnce({ scan: 'granted', connect: status });
    expect([
      await phonePermissions.check(),
      await phonePermissions.request(),
    ]).toEqual([checked, requested]);
  },
);
