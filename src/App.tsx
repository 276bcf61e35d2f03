import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider } from 'react-redux';

import { GeometryContext } from './components/layout';
import { PlatformContext } from './components/PlatformContext';
import { GradientFill } from './components/ui';
import { ThemeContext, themes } from './design-system';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppPlatform } from './platform/AppPlatform';
import { useAppStore } from './redux/useAppStore';
import { RecoveryScreen } from './screens/Recovery/RecoveryScreen';
import { RenderErrorBoundary } from './screens/Recovery/RenderErrorBoundary';

interface AppProps {
  platform: AppPlatform;
}

export function App({ platform }: AppProps) {
  const theme = useColorScheme() === 'dark' ? themes.dark : themes.light;
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <KeyboardProvider>
        <PlatformContext value={platform}>
          <ThemeContext value={theme}>
            <platform.GeometryView>
              {(geometry) => (
                <GeometryContext value={geometry}>
                  <AppContent platform={platform} />
                </GeometryContext>
              )}
            </platform.GeometryView>
          </ThemeContext>
        </PlatformContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function AppContent({ platform }: AppProps) {
  const { state, retry } = useAppStore(platform);
  switch (state.status) {
    case 'loading':
      return <GradientFill name="header" />;
    case 'failed':
      return (
        <RecoveryScreen
          title="Scuffproof couldn’t start"
          message={state.failure.userMessage}
          onRetry={retry}
        />
      );
    case 'ready':
      return (
        <Provider store={state.store}>
          <RenderErrorBoundary>
            <RootNavigator />
          </RenderErrorBoundary>
        </Provider>
      );
  }
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
