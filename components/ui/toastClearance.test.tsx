import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';
import { FloatingAction } from './FloatingAction';
import { StickyFooter } from './StickyFooter';
import { TabBar } from './TabBar';
import { UiProvider } from './UiProvider';

const FOOTER_HEIGHT = 210;

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

function QuoteScreen({ navigation }) {
  return (
    <StickyFooter>
      <Button label="Preview" onPress={() => navigation.navigate('Preview')} />
    </StickyFooter>
  );
}

function PreviewScreen() {
  return null;
}

function RatesScreen() {
  return <FloatingAction icon={Add01Icon} label="Add rate" onPress={jest.fn()} />;
}

function renderTallFooter() {
  render(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Quote" component={QuoteScreen} />
        <Stack.Screen name="Preview" component={PreviewScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
    { wrapper: UiProvider },
  );
  fireEvent(screen.getByRole('button', { name: 'Preview' }), 'layout', {
    nativeEvent: { layout: { height: FOOTER_HEIGHT } },
  });
}

test('toasts show above a footer of any height', () => {
  renderTallFooter();

  expect(screen.getByTestId('toast-host')).toHaveStyle({ bottom: FOOTER_HEIGHT });
});

test('toasts show above a floating action and the tab bar under it', () => {
  render(
    <NavigationContainer>
      <Tabs.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        <Tabs.Screen name="Rates" component={RatesScreen} />
      </Tabs.Navigator>
    </NavigationContainer>,
    { wrapper: UiProvider },
  );

  fireEvent(screen.getByRole('tab'), 'layout', { nativeEvent: { layout: { height: 90 } } });

  const { bottom, height } = screen.getByRole('button', { name: 'Add rate' }).props.style;
  expect(screen.getByTestId('toast-host')).toHaveStyle({ bottom: 90 + bottom + height });
});

test('the footer of a screen under the top one reserves no clearance', () => {
  renderTallFooter();

  fireEvent.press(screen.getByRole('button', { name: 'Preview' }));

  expect(screen.getByTestId('toast-host')).toHaveStyle({ bottom: 0 });
});
