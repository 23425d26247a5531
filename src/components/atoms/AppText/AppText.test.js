import { render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';
import { AppText } from './AppText';

test("fitted text shrinks to no less than 9 points, in the platform's unit", () => {
  const expectedSize = Platform.select({ ios: 9, android: 9 * PixelRatio.get() });

  render(<AppText adjustsFontSizeToFit>Duplicates</AppText>);

  expect(screen.getByText('Duplicates')).toHaveProp('minimumFontSize', expectedSize);
});
