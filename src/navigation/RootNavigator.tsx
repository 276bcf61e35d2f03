import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useTheme } from '../design-system';
import { CaptureScreen } from '../screens/Capture/CaptureScreen';
import { ClaimScreen } from '../screens/Claim/ClaimScreen';
import { ExportScreen } from '../screens/Export/ExportScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { RentalFormScreen } from '../screens/RentalForm/RentalFormScreen';
import { StageFormScreen } from '../screens/StageForm/StageFormScreen';
import { TimelineScreen } from '../screens/Timeline/TimelineScreen';
import { RentalDetailScreen } from '../screens/RentalDetail/RentalDetailScreen';
import { PurchaseScreen } from '../screens/Purchase/PurchaseScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { PackageCheckScreen } from '../screens/PackageCheck/PackageCheckScreen';
import { PrivacyScreen } from '../screens/Privacy/PrivacyScreen';
import { GalleryScreen } from '../screens/Gallery/GalleryScreen';
import { ViewerScreen } from '../screens/Viewer/ViewerScreen';
import { CompareScreen } from '../screens/Compare/CompareScreen';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const { colorScheme, colors } = useTheme();
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="RentalForm" component={RentalFormScreen} />
        <Stack.Screen name="Capture" component={CaptureScreen} />
        <Stack.Screen name="StageForm" component={StageFormScreen} />
        <Stack.Screen name="Timeline" component={TimelineScreen} />
        <Stack.Screen name="RentalDetail" component={RentalDetailScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Claim" component={ClaimScreen} />
        <Stack.Screen name="Purchase" component={PurchaseScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="PackageCheck" component={PackageCheckScreen} />
        <Stack.Screen name="Gallery" component={GalleryScreen} />
        <Stack.Screen name="Viewer" component={ViewerScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
