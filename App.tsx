import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ReactElement, useEffect } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { setPageLanguage } from './src/components/platform/screenReader';
import { DARK, LIGHT, ThemeContext } from './src/components/theme';
import { keepDataInSync, useLanguage } from './src/state/stores/data';
import { BROWSER_BACK } from './src/views/browserBack';
import { CalculatorScreen } from './src/views/CalculatorScreen';
import { crashGuard } from './src/views/CrashScreen';
import { HelpScreen } from './src/views/HelpScreen';
import { HistoryScreen } from './src/views/HistoryScreen';
import { PanelScreen } from './src/views/PanelScreen';
import { Routes } from './src/views/routes';
import { SavedScreen } from './src/views/SavedScreen';
import { SettingsScreen } from './src/views/SettingsScreen';

const Stack = createNativeStackNavigator<Routes>();

export default function App(): ReactElement {
  const dark = useColorScheme() === 'dark';
  const theme = dark ? DARK : LIGHT;
  const language = useLanguage();
  useEffect(keepDataInSync, []);
  useEffect(() => setPageLanguage(language), [language]);

  const colors = { ...DefaultTheme.colors, background: theme.ground };
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeContext value={theme}>
          <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
          <NavigationContainer
            theme={{ ...DefaultTheme, dark, colors }}
            documentTitle={{ enabled: false }}
            linking={BROWSER_BACK}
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
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
