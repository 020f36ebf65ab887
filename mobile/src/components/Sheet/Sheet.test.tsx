import { render, screen } from '@testing-library/react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import { Localization } from '../Localization/Localization';
import { Sheet } from './Sheet';

test('a sheet on a screen below a banner stays clear of the status bar', () => {
  const bannerHeight = 80;
  render(
    <SafeAreaFrameContext value={{ x: 0, y: bannerHeight, width: 390, height: 764 }}>
      <SafeAreaInsetsContext value={{ top: 0, bottom: 34, left: 0, right: 0 }}>
        <Localization language="en">
          <Sheet title="Finish work?" onClose={jest.fn()} />
        </Localization>
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>,
  );

  expect(screen.getByTestId('sheet-dismiss-area', { includeHiddenElements: true })).toHaveStyle({
    minHeight: bannerHeight + spacing.md,
  });
});
