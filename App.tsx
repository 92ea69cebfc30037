import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { ReactElement, useEffect } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { setPageLanguage } from './src/components/platform/screenReader';
import { DARK, LIGHT, ThemeContext } from './src/components/theme';
import { keepDataInSync, useStrings } from './src/state/stores/data';
import { BROWSER_BACK } from './src/views/browserBack';
import { CalculatorScreen } from './src/views/CalculatorScreen';
import { crashGuard } from './src/views/CrashScreen';
import { createStack } from './src/views/createStack';
import { deferred, withDeferred } from './src/views/deferred';
import { DialogScreen } from './src/views/DialogScreen';
import { Routes, stack } from './src/views/routes';

const Stack = createStack<Routes>();
const TapeScreen = deferred('TapeScreen');
const PanelScreen = deferred('PanelScreen');
const HistoryScreen = deferred('HistoryScreen');
const SavedScreen = deferred('SavedScreen');
const SettingsScreen = deferred('SettingsScreen');
const HelpScreen = deferred('HelpScreen');

// From iOS 26 a swipe anywhere would go back, which fights a row's swipe and a sliding tap on a key.
const SCREEN = { headerShown: false, fullScreenGestureEnabled: false };

const DIALOG = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

export default function App(): ReactElement {
  const dark = useColorScheme() === 'dark';
  const theme = dark ? DARK : LIGHT;
  const { language } = useStrings();
  useEffect(keepDataInSync, []);
  useEffect(() => setPageLanguage(language), [language]);

  const colors = { ...DefaultTheme.colors, background: theme.ground };
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <NavigationContainer
        theme={{ ...DefaultTheme, dark, colors }}
        documentTitle={{ enabled: false }}
        linking={BROWSER_BACK}
        ref={stack}
        onReady={() => withDeferred()}
      >
        <Stack.Navigator screenOptions={SCREEN} screenLayout={crashGuard}>
          <Stack.Screen name="Calculator" component={CalculatorScreen} />
          <Stack.Screen name="Tape" component={TapeScreen} />
          <Stack.Screen name="Panel" component={PanelScreen} />
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen name="Saved" component={SavedScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen
            name="Help"
            component={HelpScreen}
            options={{ presentation: 'modal' }}
          />
          <Stack.Screen
            name="Dialog"
            component={DialogScreen}
            options={DIALOG}
          />
        </Stack.Navigator>
      </NavigationContainer>
    </ThemeContext>
  );
}
