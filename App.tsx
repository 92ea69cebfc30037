import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ReactElement, useEffect } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { setPageLanguage } from './src/components/platform/screenReader';
import { DARK, LIGHT, ThemeContext } from './src/components/theme';
import { keepDataInSync, useLanguage } from './src/state/stores/data';
import { BROWSER_BACK } from './src/views/browserBack';
import { CalculatorScreen } from './src/views/CalculatorScreen';
import { crashGuard } from './src/views/CrashScreen';
import { deferred, loadDeferred } from './src/views/deferred';
import { Routes } from './src/views/routes';

const Stack = createNativeStackNavigator<Routes>();
const PanelScreen = deferred('PanelScreen');
const HistoryScreen = deferred('HistoryScreen');
const SavedScreen = deferred('SavedScreen');
const SettingsScreen = deferred('SettingsScreen');
const HelpScreen = deferred('HelpScreen');

export default function App(): ReactElement {
  const dark = useColorScheme() === 'dark';
  const theme = dark ? DARK : LIGHT;
  const language = useLanguage();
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
        onReady={loadDeferred}
      >
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={crashGuard}
        >
          <Stack.Screen name="Calculator" component={CalculatorScreen} />
          <Stack.Screen name="Panel" component={PanelScreen} />
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen name="Saved" component={SavedScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen
            name="Help"
            component={HelpScreen}
            options={{ presentation: 'modal' }}
          />
        </Stack.Navigator>
      </NavigationContainer>
    </ThemeContext>
  );
}
