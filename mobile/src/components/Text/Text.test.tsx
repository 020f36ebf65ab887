import { render, screen } from '@testing-library/react-native';
import { Text } from './Text';

test.each([
  ['محمد الأحمد', { fontFamily: 'Noto Sans Arabic', lineHeight: 23 }],
  ['Şükrü Yıldız', { fontFamily: 'Inter', lineHeight: 20 }],
])("the user's text %s gets the font and line height of its own script", (name, expectedStyle) => {
  render(<Text content="user">{name}</Text>);

  expect(screen.getByText(name)).toHaveStyle(expectedStyle);
});
