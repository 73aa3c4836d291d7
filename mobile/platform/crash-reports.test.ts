function load({ linked }) {
  jest.resetModules();
  const sdk = {
    getCrashlytics: () => 'instance',
    setUserId: jest.fn(),
    recordError: jest.fn(),
  };
  jest.doMock('react-native', () => ({
    TurboModuleRegistry: { get: () => (linked ? {} : null) },
  }));
  jest.doMock('@react-native-firebase/crashlytics', () => {
    if (!linked) throw new Error('Native module not found');
    return sdk;
  });
  return { sdk, ...require('./crash-reports') };
}

test('Crashlytics gets the error and the member id, which is cleared at sign-out', () => {
  const { sdk, nameCrashReports, reportCrash } = load({ linked: true });
  const error = new Error('broken');
  nameCrashReports('member-1');
  reportCrash(error);
  nameCrashReports(undefined);
  expect(sdk.setUserId.mock.calls).toEqual([
    ['instance', 'member-1'],
    ['instance', ''],
  ]);
  expect(sdk.recordError.mock.calls).toEqual([['instance', error]]);
});

test('a build without Firebase never loads it', () => {
  const { sdk, nameCrashReports, reportCrash } = load({ linked: false });
  nameCrashReports('member-1');
  reportCrash(new Error('broken'));
  expect(sdk.recordError).not.toHaveBeenCalled();
});
