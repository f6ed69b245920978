import { impactAsync } from 'expo-haptics';

import IconPlus from '@tabler/icons-react-native/IconPlus';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { renderComponent } from '@/test/ui/renderComponent';

import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Button } from './Button';
import { Card } from './Card';
import { OptionRow } from './OptionRow';
import { SwipeRow } from './SwipeRow';
import { TextField } from './TextField';

jest.mock('expo-haptics');

describe('Button', () => {
  it.each(['loading', 'disabled'])(
    'ignores a press while %s',
    async (state) => {
      const onPress = jest.fn();
      renderComponent(
        <Button
          label="Save"
          onPress={onPress}
          {...{ [state]: true }}
        />
      );

      await userEvent.press(screen.getByRole('button', { name: 'Save' }));

      expect(onPress).not.toHaveBeenCalled();
    }
  );
});

describe('OptionRow', () => {
  it.each([
    { checked: false, expectedCount: 1 },
    { checked: true, expectedCount: 0 },
  ])(
    'plays $expectedCount haptics on a press when checked is $checked',
    ({ checked, expectedCount }) => {
      jest.mocked(impactAsync).mockClear();
      renderComponent(
        <OptionRow
          label="Cleaned"
          checked={checked}
          onPress={jest.fn()}
        />
      );

      fireEvent.press(
        screen.getByRole('checkbox', { name: 'Cleaned', checked })
      );

      expect(impactAsync).toHaveBeenCalledTimes(expectedCount);
    }
  );
});

describe('TextField', () => {
  it('reveals a secure value on request', () => {
    renderComponent(
      <TextField
        label="Password"
        value=""
        onChangeText={jest.fn()}
        secureTextEntry
      />
    );

    fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

    expect(screen.getByLabelText('Password')).toHaveProp(
      'secureTextEntry',
      false
    );
  });

  it('shows the error as an alert in place of the hint', () => {
    renderComponent(
      <TextField
        label="Town"
        value=""
        onChangeText={jest.fn()}
        hint="Shown on the calendar"
        error="Enter a town"
      />
    );

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a town');
    expect(screen.queryByText('Shown on the calendar')).toBeNull();
  });
});

describe('Avatar', () => {
  it.each([
    ['Marcus Reed', 'MR'],
    ['  ana maría  de la Cruz ', 'AC'],
    ['Élodie', 'É'],
    ['Eli Brooks, Jr.', 'EB'],
    ['Kim Tran (weekends)', 'KT'],
  ])('abbreviates "%s" to %s', (name, expected) => {
    renderComponent(<Avatar name={name} />);

    expect(
      screen.getByText(expected, { includeHiddenElements: true })
    ).toBeOnTheScreen();
  });
});

describe('SwipeRow', () => {
  it('offers its action to screen readers', () => {
    const onPress = jest.fn();
    renderComponent(
      <SwipeRow
        itemId="stop-1"
        action={{ label: 'Take', icon: IconPlus, onPress }}
      >
        {(accessibilityProps) => (
          <Card
            onPress={jest.fn()}
            {...accessibilityProps}
          >
            <AppText>19 Pelican Way</AppText>
          </Card>
        )}
      </SwipeRow>
    );

    fireEvent(
      screen.getByRole('button', { name: '19 Pelican Way' }),
      'accessibilityAction',
      { nativeEvent: { actionName: 'Take' } }
    );

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});
