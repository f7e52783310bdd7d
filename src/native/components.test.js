import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { PdfView } from './PdfView';
import { SkeletonView } from './SkeletonView';

const BLOCK_STYLE = { width: '100%', height: 64 };

test('the PDF view reads the downloaded file in place and validates certificates', () => {
  render(<PdfView uri="file:///cache/documents/1.pdf" />);

  const [nativeView] = screen.UNSAFE_getAllByProps({ path: '/cache/documents/1.pdf' });
  expect(nativeView.props.trustAllCerts).toBe(false);
});

test('the skeleton view draws each child as a placeholder', () => {
  render(
    <SkeletonView backgroundColor="#E2E8F0" isAnimated>
      <View style={BLOCK_STYLE} />
    </SkeletonView>,
  );

  const placeholder = screen.UNSAFE_getAllByType(View).at(-1);
  expect(placeholder.children[0]).toHaveStyle({ height: 64, backgroundColor: '#E2E8F0' });
});
