import {createNavigationContainerRef, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AccessibilityInfo, Modal} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {createTestContext} from '../../../dev/testing/testContext';
import {AppContextProvider} from '../../hooks/useAppContext';
import {Overlay} from './Overlay';
import {Text} from './Text';
import {TextField} from './TextField';

const INSETS = {top: 0, bottom: 0, left: 0, right: 0};

async function renderComponent(element) {
  const context = await createTestContext();
  render(element, {
    wrapper: ({children}) => (
      <AppContextProvider value={context}>
        <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
      </AppContextProvider>
    ),
  });
}

describe('a nested overlay', () => {
  function buildOverlays({childText, onClose = jest.fn()}) {
    return (
      <Overlay alignment="flex-end" onClose={() => onClose('parent')}>
        <Text>Parent</Text>
        {childText && (
          <Overlay alignment="center" onClose={() => onClose('child')}>
            <Text>{childText}</Text>
          </Overlay>
        )}
      </Overlay>
    );
  }

  test('shares the modal of its parent', async () => {
    await renderComponent(buildOverlays({childText: 'Child'}));
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  test('shows its updated content', async () => {
    await renderComponent(buildOverlays({childText: 'Child'}));
    screen.rerender(buildOverlays({childText: 'Updated'}));
    expect(screen.getByText('Updated')).toBeOnTheScreen();
  });

  test('hides its parent from screen readers until it unmounts', async () => {
    await renderComponent(buildOverlays({childText: 'Child'}));
    expect(screen.queryByText('Parent')).toBeNull();
    screen.rerender(buildOverlays({}));
    expect(screen.getByText('Parent')).toBeOnTheScreen();
  });

  test('receives the back action instead of its parent', async () => {
    const onClose = jest.fn();
    await renderComponent(buildOverlays({childText: 'Child', onClose}));
    fireEvent(screen.getByText('Child'), 'requestClose');
    expect(onClose.mock.calls).toEqual([['child']]);
  });
});

test('an overlay has a modal only while its screen is focused', async () => {
  const Stack = createNativeStackNavigator();
  const navigation = createNavigationContainerRef();
  await renderComponent(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="First">
          {() => <Overlay alignment="center" onClose={jest.fn()} />}
        </Stack.Screen>
        <Stack.Screen name="Second">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  act(() => navigation.navigate('Second'));
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
  act(() => navigation.goBack());
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(1);
});

describe('Text', () => {
  test('pads Arabic for its marks', async () => {
    await renderComponent(<Text>أوّاب</Text>);
    expect(screen.getByText('أوّاب')).toHaveStyle({paddingTop: 6});
  });

  test('does not pad digits, whose baseline alignment would ignore the padding', async () => {
    await renderComponent(<Text>12</Text>);
    expect(screen.getByText('12')).toHaveStyle({paddingTop: undefined});
  });

  test('passes aria-live to the native view as a live region', async () => {
    await renderComponent(<Text aria-live="polite">January</Text>);
    expect(screen.getByText('January')).toHaveProp('accessibilityLiveRegion', 'polite');
  });
});

test('a text field announces its error', async () => {
  await renderComponent(<TextField label="Latitude" error="Enter a number" />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a number');
});
