import { render, screen } from '@testing-library/react-native';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { Dimensions, Platform, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { BarFontScaleLimit } from '@/components/ui/BarFontScaleLimit';
import { Button } from '@/components/ui/Button';
import { FooterFontScaleLimit } from '@/components/ui/FooterFontScaleLimit';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TYPOGRAPHY } from '@/constants/theme';
import '@/locales/i18n';

const FONT_SCALE = 2;

beforeEach(() => {
  const dimensions = { width: 320, height: 568, scale: 2, fontScale: FONT_SCALE };
  Dimensions.set({ window: dimensions, screen: dimensions });
});

/** Computes the size that the native side draws. Android does not limit the scale of the line height. */
function getDrawnSize(text) {
  const { style, allowFontScaling = true, maxFontSizeMultiplier } = screen.getByText(text).props;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  if (!allowFontScaling) return { fontSize, lineHeight };
  const fontScale = Math.min(FONT_SCALE, maxFontSizeMultiplier);
  const lineScale = Platform.OS === 'android' ? FONT_SCALE : fontScale;
  return { fontSize: fontSize * fontScale, lineHeight: lineHeight * lineScale };
}

function scaleVariant(variant, scale) {
  const { fontSize, lineHeight } = TYPOGRAPHY[variant];
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

it('scales body text to 200%', () => {
  render(<Text>Drop cut</Text>);

  expect(getDrawnSize('Drop cut')).toEqual(scaleVariant('body', 2));
});

it('limits the font size and the line height of a title to 175%', () => {
  render(<Text variant="title">Replacement</Text>);

  expect(getDrawnSize('Replacement')).toEqual(scaleVariant('title', 1.75));
});

it('limits the text of a bar to 125% on a small phone', () => {
  render(
    <BarFontScaleLimit>
      <Text>Complete</Text>
    </BarFontScaleLimit>,
  );

  expect(getDrawnSize('Complete')).toEqual(scaleVariant('body', 1.25));
});

it.each([
  ['hidden', 2],
  ['visible', 1.25],
])("with the keyboard %s, scales a footer's button by %d", (keyboardState, expectedScale) => {
  useKeyboardState.mockImplementationOnce((selectState) =>
    selectState({ isVisible: keyboardState === 'visible' }),
  );

  render(
    <FooterFontScaleLimit>
      <Button label="Complete" onPress={jest.fn()} />
    </FooterFontScaleLimit>,
  );

  expect(getDrawnSize('Complete')).toEqual(scaleVariant('rowTitle', expectedScale));
});

it('gives the label of a button that shows only its icon to the large content viewer', () => {
  render(<Button label="Type serial" largeTextIcon={Keyboard} onPress={jest.fn()} />);

  expect(screen.queryByText('Type serial')).toBeNull();
  expect(screen.getByRole('button', { name: 'Type serial' }).props).toMatchObject({
    accessibilityShowsLargeContentViewer: true,
    accessibilityLargeContentTitle: 'Type serial',
  });
});

it('does not limit the content of a sheet that a bar renders', () => {
  render(
    <BarFontScaleLimit>
      <Sheet visible title="Send?" message="To Dana Okafor" onClose={jest.fn()} />
    </BarFontScaleLimit>,
  );

  expect(getDrawnSize('To Dana Okafor')).toEqual(scaleVariant('body', 2));
});

it("gives the width of a row's decoration to its title", () => {
  render(<ListRow leading={<Text>DO</Text>} title="Dana Okafor" />);

  expect(screen.queryByText('DO')).toBeNull();
});
