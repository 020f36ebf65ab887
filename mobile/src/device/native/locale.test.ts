import { I18nManager, Platform, Settings } from 'react-native';
import { getLocaleTags, layout } from './locale';

jest.mock('react-native/Libraries/Settings/Settings', () => ({ default: { get: jest.fn() } }));

test("Android's locale identifier becomes a locale tag", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(I18nManager, 'getConstants').mockReturnValue({ localeIdentifier: 'uk_UA' });

  expect(getLocaleTags()).toEqual(['uk-UA']);
});

test("iOS gives the user's languages in order", () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  Settings.get.mockImplementation(key => ({ AppleLanguages: ['sq-DE', 'tr-DE'] })[key]);

  expect(getLocaleTags()).toEqual(['sq-DE', 'tr-DE']);
});

test.each([
  ['ltr', false],
  ['rtl', true],
])("the direction %s overrides the phone's own", (direction, expectedIsRtl) => {
  const allowRtl = jest.spyOn(I18nManager, 'allowRTL');
  const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

  layout.setDirection(direction);

  expect(allowRtl).toHaveBeenLastCalledWith(expectedIsRtl);
  expect(forceRtl).toHaveBeenLastCalledWith(expectedIsRtl);
});
