import '@/locales/i18n';
import { render, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';

const DROP_TYPES = [
  { value: 'aerial', label: 'Aerial' },
  { value: 'buried', label: 'Buried' },
];

describe('Button', () => {
  it('calls onPress without the press event', async () => {
    const onPress = jest.fn();
    render(<Button label="Complete" onPress={onPress} />);

    await userEvent.press(screen.getByRole('button', { name: 'Complete' }));

    expect(onPress.mock.calls).toEqual([[]]);
  });

  it('ignores presses while loading', async () => {
    const onPress = jest.fn();
    render(<Button label="Complete" loading onPress={onPress} />);

    await userEvent.press(screen.getByRole('button', { name: 'Complete' }));

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('SegmentedControl', () => {
  it('reports the value of the pressed option', async () => {
    const onChange = jest.fn();
    render(<SegmentedControl label="Drop type" options={DROP_TYPES} value="aerial" onChange={onChange} />);

    await userEvent.press(screen.getByRole('radio', { name: 'Buried' }));

    expect(onChange).toHaveBeenCalledWith('buried');
  });

  it('still exposes its selection when disabled', () => {
    render(
      <SegmentedControl
        label="Drop type"
        options={DROP_TYPES}
        value="buried"
        onChange={jest.fn()}
        disabled
      />,
    );

    expect(screen.getByRole('radio', { checked: true, disabled: true })).toHaveTextContent('Buried');
  });
});

describe('TextField', () => {
  it('has its error announced on iOS, and leaves that to the live region on Android', () => {
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);
    render(<TextField label="Subject" />);

    screen.rerender(<TextField label="Subject" error="Enter a subject." />);

    const expectedAnnouncements = Platform.select({ ios: ['Subject · Enter a subject.'], android: [] });
    expect(announce.mock.calls.map(([text]) => text)).toEqual(expectedAnnouncements);
  });
});

describe('SearchField', () => {
  it('empties the query with the clear button', async () => {
    const onChangeText = jest.fn();
    render(<SearchField label="Search stock" value="HG8" onChangeText={onChangeText} />);

    await userEvent.press(screen.getByRole('button', { name: 'Clear search' }));

    expect(onChangeText).toHaveBeenCalledWith('');
  });
});
