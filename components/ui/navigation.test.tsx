import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';

import { Button } from './Button';
import { DiscardDialog } from './DiscardDialog';
import { Header } from './Header';
import { TabBar } from './TabBar';
import { UiProvider } from './UiProvider';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

function EmptyScreen() {
  return null;
}

function EditorScreen({ navigation }) {
  const { dialogProps, allowRemoval } = useDiscardConfirmation(true);

  function save() {
    allowRemoval();
    navigation.goBack();
  }

  return (
    <>
      <Header title="Edit item" onBack={navigation.goBack} />
      <Button label="Save" onPress={save} />
      <DiscardDialog {...dialogProps} />
    </>
  );
}

function renderEditor() {
  render(
    <NavigationContainer initialState={{ routes: [{ name: 'List' }, { name: 'Editor' }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="List" component={EmptyScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
    { wrapper: UiProvider },
  );
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test('Keep editing stays on a screen with unsaved changes', () => {
  renderEditor();

  pressButton('Back');
  pressButton('Keep editing');

  expect(screen.getByText('Edit item')).toBeOnTheScreen();
});

test('Discard leaves a screen with unsaved changes', () => {
  renderEditor();

  pressButton('Back');
  pressButton('Discard');

  expect(screen.queryByText('Edit item')).not.toBeOnTheScreen();
});

test('saving leaves the screen without confirmation', () => {
  renderEditor();

  pressButton('Save');

  expect(screen.queryByText('Edit item')).not.toBeOnTheScreen();
});

test('pressing a bottom tab selects it', () => {
  render(
    <NavigationContainer>
      <Tabs.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        <Tabs.Screen name="Jobs" component={EmptyScreen} />
        <Tabs.Screen name="Rates" component={EmptyScreen} />
      </Tabs.Navigator>
    </NavigationContainer>,
    { wrapper: UiProvider },
  );

  fireEvent.press(screen.getByRole('tab', { name: 'Rates' }));

  expect(screen.getByRole('tab', { name: 'Rates' })).toBeSelected();
});
