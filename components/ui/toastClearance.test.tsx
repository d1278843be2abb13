import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';
import { StickyFooter } from './StickyFooter';
import { UiProvider } from './UiProvider';

const FOOTER_HEIGHT = 210;

const Stack = createNativeStackNavigator();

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

test('the footer of a screen under the top one reserves no clearance', () => {
  renderTallFooter();

  fireEvent.press(screen.getByRole('button', { name: 'Preview' }));

  expect(screen.getByTestId('toast-host')).toHaveStyle({ bottom: 0 });
});
