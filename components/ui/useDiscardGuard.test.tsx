import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@/test/ui/renderComponent';

import { AppText } from './AppText';
import { Button } from './Button';
import { DiscardDialog } from './DiscardDialog';
import { StackScreen } from './StackScreen';
import { useDiscardGuard } from './useDiscardGuard';

const Stack = createNativeStackNavigator();

function ListScreen() {
  return <AppText>List screen</AppText>;
}

function DirtyFormScreen({ navigation }) {
  const { dialogProps, allowLeaving } = useDiscardGuard(true);

  function saveForm() {
    allowLeaving();
    navigation.goBack();
  }

  return (
    <StackScreen title="Form screen">
      <Button
        label="Save"
        onPress={saveForm}
      />
      <DiscardDialog {...dialogProps} />
    </StackScreen>
  );
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

describe('useDiscardGuard', () => {
  beforeEach(() => {
    renderComponent(
      <NavigationContainer
        initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen
            name="List"
            component={ListScreen}
          />
          <Stack.Screen
            name="Form"
            component={DirtyFormScreen}
          />
        </Stack.Navigator>
      </NavigationContainer>
    );
  });

  it('stays on the screen when the user keeps editing', async () => {
    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByText('Form screen')).toBeOnTheScreen();
  });

  it('leaves the screen when the user discards the input', async () => {
    await pressButton('Back');
    await pressButton('Discard changes');

    expect(screen.getByText('List screen')).toBeOnTheScreen();
  });

  it('leaves without confirmation after allowLeaving', async () => {
    await pressButton('Save');

    expect(screen.getByText('List screen')).toBeOnTheScreen();
  });
});
