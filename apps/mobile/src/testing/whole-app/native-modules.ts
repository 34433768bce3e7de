// Stand-ins for the native modules that only the whole app loads, and for what Metro makes of its styles.

jest.mock('../../global.css', () => ({}));
jest.mock('../../app/browser.css', () => ({}));
jest.mock('uniwind', () => {
  const allGrey = names => names.map(() => '#808080');
  return { useCSSVariable: allGrey, withUniwind: view => view };
});

jest.mock('expo-notifications', () => require('./system').notifications);
jest.mock('expo-location', () => require('./system').location);
jest.mock('expo-background-task', () => require('./system').backgroundTask);
jest.mock('expo-task-manager', () => ({ defineTask: (name, run) => require('./system').system.tasks.set(name, run) }));
jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(() => require('../fake-ble').ble),
}));

const mockDialog = kind => require('./system').dialog(kind);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => mockDialog('date'));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => mockDialog('time'));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));

const { AppState, PermissionsAndroid, Platform } = require('react-native');

AppState.currentState = 'active';
if (Platform.OS === 'android') {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(35);
  jest.spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async names => Object.fromEntries(names.map(name => [name, 'granted'])));
}

// A toast's timer would outlive its test. This comes before the testing library's own clean-up.
afterEach(() => {
  const { hideMessage } = require('react-native-flash-message');
  require('@testing-library/react-native').act(() => hideMessage());
});
