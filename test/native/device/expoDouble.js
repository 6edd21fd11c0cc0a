// jest-expo lacks some native modules of expo-notifications and expo-location/next. With
// placeholders the libraries load, so Jest can derive mocks from their real exports.
const expo = jest.requireActual("expo");

module.exports = {
    ...expo,
    isRunningInExpoGo: () => false,
    requireNativeModule: (name) =>
        expo.requireOptionalNativeModule(name) ?? { addListener: jest.fn() }
};
